// Not ESLint's no-cycle, which passes over imports of types.
export default {
  forbidden: [{ name: 'no-circles', severity: 'error', from: {}, to: { circular: true } }],
  options: {
    includeOnly: '^(core|server|mobile)/src/',
    tsPreCompilationDeps: true,
    tsConfig: { fileName: `${import.meta.dirname}/mobile/tsconfig.json` },
  },
};

// Not ESLint's no-cycle, which passes over imports of types.
export default {
  forbidden: [
    { name: 'no-circles', severity: 'error', from: {}, to: { circular: true } },
    { name: 'no-unfollowed-imports', severity: 'error', from: {}, to: { path: '^@/', couldNotResolve: true } },
  ],
  options: { doNotFollow: 'node_modules', tsPreCompilationDeps: true, tsConfig: { fileName: 'tsconfig.json' } },
};

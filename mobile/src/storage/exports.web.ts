/** In a browser an export is a hidden frame in the page. */
export const EXPORT_FRAME_ID = 'printed-report';

export const eraseExports = (): void => document.getElementById(EXPORT_FRAME_ID)?.remove();

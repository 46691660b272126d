import { printAsync } from 'expo-print';

const POINTS_PER_MM = 72 / 25.4;

/** Opens the system's print dialog on a whole HTML document. Without a size, the page is the usual paper. */
export async function printHtml(html: string, pageMm?: { width: number; height: number }): Promise<void> {
  const page = pageMm && {
    width: Math.ceil(pageMm.width * POINTS_PER_MM),
    height: Math.ceil(pageMm.height * POINTS_PER_MM),
  };
  await printAsync({ html, ...page }).catch((error: unknown) => {
    // iOS reports a dialog that was closed without printing as an error.
    const wasClosed = error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
    if (!wasClosed) throw error;
  });
}

// The preview's entry point: the phone app in a browser, with stand-ins for the operating system.
import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { Launcher } from './browser/Launcher';
import { display } from './browser/display';
import { loadFonts } from './browser/loadFonts';
import { createPreviewServices, type PreviewServices } from './createPreviewServices';

declare global {
  interface Window {
    /** The stand-ins, for the browser console and the end-to-end tests. */
    sheaf: PreviewServices;
    sheafDisplay: typeof display;
  }
}

window.sheaf = createPreviewServices();
window.sheafDisplay = display;
// Lets a test adjust the stand-ins before the app starts.
window.dispatchEvent(new Event('sheaf:configure'));

await loadFonts();
createRoot(document.getElementById('root') as HTMLElement).render(<App services={window.sheaf} />);
createRoot(document.getElementById('launcher') as HTMLElement).render(
  <Launcher services={window.sheaf} />,
);

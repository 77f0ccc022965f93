import './page.css';
import { PhoneFrame } from './os/PhoneFrame';
import { ControlPanel } from './panel/ControlPanel';
import { createPreview } from './preview';
import { renderPage } from './renderPage';

const preview = await createPreview();
window.preview = preview;

await renderPage(
  <>
    <PhoneFrame preview={preview} />
    <ControlPanel preview={preview} />
  </>,
);

import '@fontsource-variable/roboto';
import { createRoot } from 'react-dom/client';
import { App } from '../../../App';
import { correctInvertedListMeasurements } from './inverted-lists';
import { attachKeyboard } from './Keyboard';
import './phone.css';
import { createPreviewPhone } from './preview-phone';
import { SystemUi } from './SystemUi';

const search = new URLSearchParams(location.search);
const phone = await createPreviewPhone(search);
if (search.has('keyboard')) {
  attachKeyboard(phone);
}

correctInvertedListMeasurements();
// Android has its font before an app starts.
await Promise.all([...document.fonts].map(font => font.load()));

createRoot(document.getElementById('system-ui')!).render(
  <SystemUi phone={phone} />,
);
// The benchmarks time the app from here, without the making of the sample phone.
performance.mark('app-start');
createRoot(document.getElementById('root')!).render(
  <App services={phone.services} />,
);

window.phone = phone;
window.frameElement?.dispatchEvent(new Event('phoneready'));

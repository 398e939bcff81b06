import '@fontsource-variable/roboto';
import { createRoot } from 'react-dom/client';
import './panel.css';
import { Preview } from './Preview';

createRoot(document.getElementById('root')!).render(<Preview />);

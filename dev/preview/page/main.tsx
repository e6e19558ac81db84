import { createRoot } from 'react-dom/client';

import { PreviewPage } from './PreviewPage';
import { createFakeDevice } from '../../fakes/fakeDevice';
import './page.css';
import './panel.css';

createRoot(document.getElementById('root')!).render(<PreviewPage device={createFakeDevice()} />);

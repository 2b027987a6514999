import {createRoot} from 'react-dom/client';
import {App} from '../src/App';
import './base.css';
import {createBrowserServices} from './browser/createBrowserServices';
import {PreviewShell} from './panel/PreviewShell';

const FRAME_MINIMUM_WINDOW_WIDTH = 760;

// A wide window shows a phone frame, which loads this page again with `?frameless`.
const isFramed =
  window.innerWidth >= FRAME_MINIMUM_WINDOW_WIDTH &&
  !new URLSearchParams(window.location.search).has('frameless');

createRoot(document.getElementById('root')!).render(
  isFramed ? <PreviewShell /> : <App services={createBrowserServices()} />,
);

import {createRoot} from 'react-dom/client';
import {ServicesContext} from '../../src/services/ServicesContext';
import '../base.css';
import {createBrowserServices} from '../browser/createBrowserServices';
import {FigureGallery} from './FigureGallery';
import {SAMPLE_FIGURES} from './sampleFigures';

createRoot(document.getElementById('root')!).render(
  <ServicesContext.Provider value={createBrowserServices()}>
    <FigureGallery figures={SAMPLE_FIGURES} />
  </ServicesContext.Provider>,
);

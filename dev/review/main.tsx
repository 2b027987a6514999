import type {ReactElement} from 'react';
import {createRoot} from 'react-dom/client';
import '../base.css';
import {LessonPreview} from './LessonPreview';
import './review.css';
import {loadUnitFile, loadUnits} from './reviewContent';
import {ReviewProviders} from './ReviewProviders';
import {UnitGallery} from './UnitGallery';
import {UnitList} from './UnitList';

async function loadPage(parameters: URLSearchParams): Promise<ReactElement> {
  const units = await loadUnits();
  const unit = units.find(({id}) => id === parameters.get('unit'));
  const lessonId = parameters.get('lesson');
  if (unit === undefined) {
    return <UnitList units={units} />;
  }
  return lessonId === null ? (
    <UnitGallery unit={unit} file={await loadUnitFile(unit.id)} />
  ) : (
    <LessonPreview unit={unit} lessonId={lessonId} />
  );
}

loadPage(new URLSearchParams(window.location.search)).then(page =>
  createRoot(document.getElementById('root')!).render(
    <ReviewProviders>{page}</ReviewProviders>,
  ),
);

import {useState, type ReactElement} from 'react';
import {IllustrationView} from '../../src/components/IllustrationView';
import type {Unit, UnitFile} from '../../src/domain/content/pack';
import {PhoneFrame} from './PhoneFrame';
import {SilentExercise} from './SilentExercise';

export function UnitGallery({
  unit,
  file,
}: {
  unit: Unit;
  file: UnitFile;
}): ReactElement {
  const [areAnswersShown, setAreAnswersShown] = useState(false);
  return (
    <main className="review">
      <h1>{unit.title}</h1>
      <a href="./">All units</a>
      <label>
        <input
          type="checkbox"
          checked={areAnswersShown}
          onChange={event => setAreAnswersShown(event.target.checked)}
        />
        Show answers
      </label>
      {file.lessons.map(lesson => (
        <section key={lesson.id}>
          <h2>
            {lesson.title}{' '}
            <a href={`?unit=${unit.id}&lesson=${lesson.id}`}>Play</a>
          </h2>
          <div className="frames">
            <figure className="intro">
              {lesson.introCards.map(({audioId, text, illustration}) => (
                <div key={audioId}>
                  <IllustrationView
                    illustration={illustration}
                    width={288}
                    height={120}
                  />
                  <p>{text}</p>
                </div>
              ))}
              <p>{lesson.passage?.text}</p>
            </figure>
            {file.exercises
              .filter(({id}) => lesson.exerciseIds.includes(id))
              .map(exercise => (
                <figure key={exercise.id}>
                  <PhoneFrame id={exercise.id}>
                    <SilentExercise
                      exercise={exercise}
                      grade={unit.grade}
                      phase={areAnswersShown ? 'answerShown' : 'answering'}
                    />
                  </PhoneFrame>
                  <figcaption>
                    <p>{exercise.id}</p>
                    {exercise.type !== 'memory' && (
                      <p>Hint: {exercise.hintText}</p>
                    )}
                  </figcaption>
                </figure>
              ))}
          </div>
        </section>
      ))}
    </main>
  );
}

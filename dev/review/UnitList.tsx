import type {ReactElement} from 'react';
import type {Unit} from '../../src/domain/content/pack';
import {GRADES} from '../../src/domain/grade';
import {gradeNames} from '../../src/strings/common';

export function UnitList({units}: {units: Unit[]}): ReactElement {
  return (
    <main className="review">
      <h1>Lesson review</h1>
      {GRADES.map(grade => (
        <section key={grade}>
          <h2>{gradeNames[grade]}</h2>
          <ul>
            {units
              .filter(unit => unit.grade === grade)
              .map(({id, subjectId, order, title}) => (
                <li key={id}>
                  {subjectId} {order}: <a href={`?unit=${id}`}>{title}</a>
                </li>
              ))}
          </ul>
        </section>
      ))}
    </main>
  );
}

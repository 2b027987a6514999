import type {ReactElement} from 'react';
import {createRoot} from 'react-dom/client';
import {AssistantSprite} from '../../src/assistant/AssistantSprite';
import type {Pose} from '../../src/assistant/spritePaths';
import sprites from '../../src/assistant/sprites.json';
import {GRADES} from '../../src/domain/grade';
import '../base.css';

const POSES = Object.keys(sprites.poses) as Pose[];

function PoseSheet(): ReactElement {
  return (
    <table cellPadding={4}>
      <tbody>
        <tr>
          {POSES.map(pose => (
            <th key={pose}>{pose}</th>
          ))}
        </tr>
        {GRADES.map(grade => (
          <tr key={grade}>
            {POSES.map(pose => (
              <td key={pose}>
                <AssistantSprite
                  grade={grade}
                  pose={pose}
                  size={128}
                  isAnimated
                />
              </td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}

createRoot(document.getElementById('root')!).render(<PoseSheet />);

import type {ReactElement} from 'react';
import {AssistantSprite} from '../../assistant/AssistantSprite';
import {AppText} from '../../components/AppText';
import {useWindowLayout} from '../../components/useWindowLayout';
import {GRADES, type Grade} from '../../domain/grade';
import {editorStrings, shortGradeNames} from '../../strings/adults';
import {gradeNames} from '../../strings/common';
import {RadioCard} from '../adults/RadioCard';
import {Section} from '../adults/Section';
import {getColumnCount, Grid} from '../layout/Grid';
import {usePaneLayout} from '../layout/Panes';

const MINIMUM_CARD_WIDTH = 98;
const MAXIMUM_COLUMN_COUNT = 3;

interface GradeFieldProps {
  selectedGrade: Grade;
  onSelect: (grade: Grade) => void;
}

export function GradeField({
  selectedGrade,
  onSelect,
}: GradeFieldProps): ReactElement {
  const {fontScale} = useWindowLayout();
  const {isSideBySide, paneWidth} = usePaneLayout();
  const columnCount = getColumnCount(paneWidth, MINIMUM_CARD_WIDTH * fontScale);
  return (
    <Section title={editorStrings.grade}>
      <Grid
        role="radiogroup"
        aria-label={editorStrings.grade}
        columnCount={Math.min(columnCount, MAXIMUM_COLUMN_COUNT)}>
        {GRADES.map(grade => (
          <RadioCard
            key={grade}
            label={gradeNames[grade]}
            isSelected={grade === selectedGrade}
            onSelect={() => onSelect(grade)}>
            <AssistantSprite
              grade={grade}
              size={isSideBySide ? 96 : 64}
              pose={grade === selectedGrade ? 'greet' : 'idle'}
            />
            <AppText variant="captionStrong" align="center">
              {shortGradeNames[grade]}
            </AppText>
          </RadioCard>
        ))}
      </Grid>
    </Section>
  );
}

import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAssistant} from '../../assistant/useAssistant';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {useWindowLayout} from '../../components/useWindowLayout';
import {NARRATOR_RATES, type NarratorRate} from '../../domain/settings';
import {useAppStore} from '../../store/AppStoreContext';
import {parentAreaStrings} from '../../strings/adults';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/layout';
import {RadioCard} from '../adults/RadioCard';
import {Section} from '../adults/Section';
import {SwitchRow} from '../adults/SwitchRow';
import {Grid} from '../layout/Grid';
import {usePaneLayout} from '../layout/Panes';

/** Below this width, at font scale 1, the rates are stacked. */
const RATE_ROW_MINIMUM_WIDTH = 250;

export function SoundSettings(): ReactElement {
  const {reportEvent} = useAssistant(null);
  const {fontScale} = useWindowLayout();
  const {paneWidth} = usePaneLayout();
  const settings = useAppStore(state => state.settings);
  const updateSettings = useAppStore(state => state.updateSettings);
  const fitsRow = paneWidth / fontScale >= RATE_ROW_MINIMUM_WIDTH;

  function selectRate(narratorRate: NarratorRate): void {
    updateSettings({narratorRate});
    reportEvent({type: 'rateSampleRequested'});
  }

  return (
    <Section title={parentAreaStrings.sound} variant="heading">
      <Card style={styles.card}>
        <View>
          <AppText variant="bodyStrong">
            {parentAreaStrings.narratorRate}
          </AppText>
          <AppText variant="caption" color={colors.secondaryText}>
            {parentAreaStrings.narratorRateHint}
          </AppText>
        </View>
        <Grid
          role="radiogroup"
          aria-label={parentAreaStrings.narratorRate}
          columnCount={fitsRow ? NARRATOR_RATES.length : 1}>
          {NARRATOR_RATES.map(rate => {
            const {value, name} = parentAreaStrings.rateNames[rate];
            return (
              <RadioCard
                key={rate}
                label={`${value}, ${name}`}
                isSelected={rate === settings.narratorRate}
                onSelect={() => selectRate(rate)}>
                <AppText variant="label">{value}</AppText>
                <AppText variant="caption">{name}</AppText>
              </RadioCard>
            );
          })}
        </Grid>
        <SwitchRow
          label={parentAreaStrings.soundEffects}
          isOn={settings.sfxOn}
          onChange={sfxOn => updateSettings({sfxOn})}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md, padding: spacing.md, paddingBottom: spacing.xs},
});

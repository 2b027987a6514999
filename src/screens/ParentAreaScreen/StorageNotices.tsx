import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {getProfileKeys} from '../../services/storage/storageFormat';
import {useAppStore} from '../../store/AppStoreContext';
import {parentAreaStrings} from '../../strings/adults';
import {commonStrings} from '../../strings/common';
import {hues} from '../../theme/colors';
import {radii, spacing} from '../../theme/layout';
import {TextButton} from '../adults/TextButton';

const TEXT_COLOR = hues.orange.darkest;

export function StorageNotices(): ReactElement {
  const profiles = useAppStore(state => state.profiles);
  const saveFailed = useAppStore(state => state.saveFailed);
  const damagedKeys = useAppStore(state => state.damagedKeys);
  const hasNewerData = useAppStore(state => state.readOnlyKeys.length > 0);
  const saveStoredData = useAppStore(state => state.saveStoredData);
  const dismissDamageNotice = useAppStore(state => state.dismissDamageNotice);
  const affectedNames = profiles
    .filter(({id}) => getProfileKeys(id).some(key => damagedKeys.includes(key)))
    .map(({name}) => name);

  return (
    <>
      {saveFailed && (
        <Notice
          title={parentAreaStrings.saveFailed}
          detail={parentAreaStrings.saveFailedAdvice}>
          <TextButton
            label={commonStrings.retry}
            icon="refresh"
            color={TEXT_COLOR}
            onPress={saveStoredData}
          />
        </Notice>
      )}
      {damagedKeys.length > 0 && (
        <Notice
          title={parentAreaStrings.damagedData}
          detail={parentAreaStrings.formatDamageDetail(affectedNames)}>
          <TextButton
            label={parentAreaStrings.dismissNotice}
            icon="check"
            color={TEXT_COLOR}
            onPress={dismissDamageNotice}
          />
        </Notice>
      )}
      {hasNewerData && (
        <Notice
          title={parentAreaStrings.newerData}
          detail={parentAreaStrings.newerDataAdvice}
        />
      )}
    </>
  );
}

interface NoticeProps {
  title: string;
  detail: string;
  children?: ReactNode;
}

function Notice({title, detail, children}: NoticeProps): ReactElement {
  return (
    <View style={styles.notice}>
      <Icon name="alert" color={TEXT_COLOR} />
      <View style={styles.texts}>
        <AppText role="alert" variant="bodyStrong" color={TEXT_COLOR}>
          {title}
        </AppText>
        <AppText variant="caption" color={TEXT_COLOR}>
          {detail}
        </AppText>
        {children !== undefined && (
          <View style={styles.action}>{children}</View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: hues.orange.tint,
  },
  texts: {flex: 1},
  action: {marginBottom: -spacing.sm},
});

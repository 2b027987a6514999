import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {Hue} from '../domain/hue';
import {colors, getBaseSurface} from '../theme/colors';
import {AppText} from './AppText';
import {Card} from './Card';

interface AvatarProps {
  name: string;
  hue: Hue;
  size: number;
}

/** Returns the first letter or digit of `name` in upper case, so that no emoji is drawn. */
function getInitial(name: string): string {
  return (
    name
      .normalize('NFC')
      .match(/[\p{L}\p{N}]/u)?.[0]
      .toUpperCase() ?? ''
  );
}

export function Avatar({name, hue, size}: AvatarProps): ReactElement {
  const shape = {width: size, height: size, borderRadius: size * 0.28};

  return (
    <Card
      aria-hidden
      surface={getBaseSurface(hue)}
      style={[styles.avatar, shape]}>
      <AppText
        variant="title"
        color={colors.textOnBase}
        allowFontScaling={false}
        style={{fontSize: size * 0.5, lineHeight: size * 0.75}}>
        {getInitial(name)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 0,
    borderBottomWidth: 5,
  },
});

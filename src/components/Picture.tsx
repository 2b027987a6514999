import {memo, type ReactElement} from 'react';
import {Image, type ImageStyle, type StyleProp} from 'react-native';
import {useServices} from '../services/ServicesContext';

interface PictureProps {
  imageId: string;
  size: number;
  style?: StyleProp<ImageStyle>;
}

/** A square picture from the pack. The view around it carries any description. */
function UnmemoizedPicture({imageId, size, style}: PictureProps): ReactElement {
  const {contentSource} = useServices();
  return (
    <Image
      source={contentSource.getImageSource(imageId)}
      resizeMode="contain"
      fadeDuration={0}
      aria-hidden
      style={[{width: size, height: size}, style]}
    />
  );
}

export const Picture = memo(UnmemoizedPicture);

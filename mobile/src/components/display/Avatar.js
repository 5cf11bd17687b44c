import {getAvatarTone, getInitials} from '@portico/client/format';
import {Image} from 'react-native';
import {Disc} from './Disc.js';
import {Text} from './Text.js';

export function Avatar({name, imageUri, size = 40}) {
  const tone = getAvatarTone(name);
  return (
    <Disc tone={tone} size={size}>
      {imageUri ? (
        <Image source={{uri: imageUri}} style={{width: size, height: size}} />
      ) : (
        <Text
          variant="heading"
          color={tone}
          allowFontScaling={false}
          style={{fontSize: size * 0.36, lineHeight: size * 0.54}}
        >
          {getInitials(name)}
        </Text>
      )}
    </Disc>
  );
}

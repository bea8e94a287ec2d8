import { toBase64 } from '@exodus/bytes/base64.js';
import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import tw from 'twrnc';

export function SignaturePad({
  ref,
  inkColor,
  backgroundColor,
  onStrokeStart,
  onStrokeEnd,
  rasterizeSvg,
}) {
  const [pathData, setPathData] = useState('');
  const [size, setSize] = useState({ width: 1, height: 1 });

  useImperativeHandle(ref, () => ({
    clear: () => setPathData(''),
    async readSignature() {
      const markup = `
        <rect width="100%" height="100%" fill="${backgroundColor}"/>
        <path d="${pathData}" fill="none" stroke="${inkColor}" stroke-width="2.5"/>`;
      return pathData === ''
        ? null
        : toBase64(
            await rasterizeSvg({ ...size, markup, mimeType: 'image/png' }),
          );
    },
  }));

  function appendPoint(command, { nativeEvent: { locationX, locationY } }) {
    setPathData(
      previousData => `${previousData}${command}${locationX} ${locationY}`,
    );
  }

  return (
    <View
      role="img"
      aria-label="Signature pad"
      style={[tw`flex-1`, { backgroundColor }]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={event => {
        onStrokeStart();
        appendPoint('M', event);
      }}
      onResponderMove={event => appendPoint('L', event)}
      onResponderRelease={onStrokeEnd}
    >
      <Svg width="100%" height="100%">
        <Path d={pathData} fill="none" stroke={inkColor} strokeWidth={2.5} />
      </Svg>
    </View>
  );
}

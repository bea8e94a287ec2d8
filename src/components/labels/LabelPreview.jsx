import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, { G, Rect, Text as SvgText } from 'react-native-svg';
import { Text } from '..';
import { useTheme } from '../../context/ColorSchemeProvider';
import { layOutLabel } from '../../formats/label/layOutLabel';
import { useSetting } from '../../hooks/useSettings';
import { FONTS } from '../../theme/tokens';

function Barcode({ barcode, color }) {
  if (barcode.format === 'QR') {
    return (
      <G transform={`translate(${barcode.x} ${barcode.y})`}>
        <QRCode
          value={barcode.value}
          size={barcode.size}
          ecl={barcode.errorCorrection}
          color={color}
        />
      </G>
    );
  }
  return barcode.bars.map(bar => (
    <Rect
      key={bar.x}
      {...bar}
      y={barcode.y}
      height={barcode.height}
      fill={color}
    />
  ));
}

/** Draws the layout that the printer receives. `svgRef` can export it as a PNG. */
export function LabelPreview({ payload, svgRef }) {
  const { tw, colors } = useTheme();
  const { width, height, texts, barcode, isFallback } = layOutLabel(
    useSetting('labelFormat'),
    payload,
  );

  return (
    <View style={tw`items-center gap-2 rounded-2xl bg-neutralTint p-4`}>
      <View
        accessible
        role="img"
        aria-label={`Label: ${texts.map(({ text }) => text).join(', ')}`}
        style={[
          tw`w-full max-w-76 overflow-hidden rounded-lg`,
          { aspectRatio: width / height },
        ]}
      >
        <Svg
          ref={svgRef}
          width="100%"
          height="100%"
          viewBox={`0 0 ${width} ${height}`}
        >
          <Rect width={width} height={height} fill={colors.paper} />
          {texts.map(({ text, x, y, fontSize, isBold }) => (
            <SvgText
              key={`${x},${y}`}
              x={x}
              y={y}
              fontSize={fontSize}
              fontFamily={isBold ? FONTS.bold : FONTS.regular}
              fill={colors.ink}
            >
              {text}
            </SvgText>
          ))}
          <Barcode barcode={barcode} color={colors.ink} />
        </Svg>
      </View>
      {isFallback && (
        <Text variant="secondary" color="neutral" style={tw`text-center`}>
          This ID does not fit the chosen barcode, so it prints as a QR code.
        </Text>
      )}
    </View>
  );
}

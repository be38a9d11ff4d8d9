import LinearGradient from 'react-native-linear-gradient';

/** Takes no children: the New Architecture can misplace them in this view. */
export default function Gradient({ colors, locations, start, end, style }) {
  return (
    <LinearGradient
      colors={colors}
      locations={locations}
      start={start}
      end={end}
      style={style}
      pointerEvents="none"
    />
  );
}

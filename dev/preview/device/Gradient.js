import { View } from 'react-native';

export default function Gradient({ colors, locations, start, end, style }) {
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  const stops = colors.map((color, index) =>
    locations ? `${color} ${locations[index] * 100}%` : color,
  );
  const backgroundImage = `linear-gradient(${angle}rad, ${stops})`;
  return <View style={[style, { backgroundImage }]} />;
}

import { render } from '@testing-library/react-native';
import { Pressable, View } from 'react-native';
import { findNativeViolations } from './phone/nativeRules';

const WEB_STYLE = { whiteSpace: 'nowrap' };

test.each([
  ['outside a Text', <View>{0}</View>],
  ['className is web-only', <View className="row" />],
  ['whiteSpace: nowrap is web-only', <View style={WEB_STYLE} />],
  ['not a boolean', <Pressable aria-checked="" />],
  [
    'VoiceOver cannot reach',
    <Pressable>
      <Pressable />
    </Pressable>,
  ],
])('the rules report "%s"', (message, element) => {
  expect(findNativeViolations(render(element).toJSON())).toEqual([
    expect.stringContaining(message),
  ]);
});

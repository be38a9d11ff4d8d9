import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { offsetPoint } from '../../town/offset.js';
import { useControls } from '../controls.js';

const METRES_PER_PIXEL = 1.5;
const CANVAS = { position: 'absolute', width: '100%', height: '100%' };

const Streets = () => (
  <g transform="rotate(-9)" fill="none">
    {Array.from({ length: 240 }, (_, block) => (
      <rect
        key={block}
        x={(block % 20) * 30 - 296}
        y={Math.floor(block / 20) * 32 - 186}
        width={14 + ((block * 7) % 9)}
        height={12 + ((block * 5) % 11)}
        fill="#E6DCCB"
      />
    ))}
    <path d="M64-62h84v56H64zM-206 4h82v56h-82z" fill="#CDE3BD" />
    <path
      d="M110 200c10-110 50-110 70-160s70-40 120-120"
      stroke="#A9D6E5"
      strokeWidth="20"
    />
    <path
      d="M-300-128h600M-300-64h600M-300 64h600M-300 128h600M-210-200v400M-120-200v400M60-200v400M150-200v400"
      stroke="#fff"
      strokeWidth="5"
    />
    <path d="M-300 0h600M-30-200v400" stroke="#fff" strokeWidth="10" />
  </g>
);

/** A static street pattern. A click moves the pin by the scaled distance. */
export default function DrawnMap({ pin, label, onMovePin, onFail, style }) {
  const { map, offline } = useControls();
  const [center, setCenter] = useState(pin);
  const referencePoint = offsetPoint(center, [
    1000 * METRES_PER_PIXEL,
    -1000 * METRES_PER_PIXEL,
  ]);
  const x = (1000 * (pin.lng - center.lng)) / (referencePoint.lng - center.lng);
  const y = (1000 * (pin.lat - center.lat)) / (referencePoint.lat - center.lat);
  if (Math.abs(x) > 130 || Math.abs(y) > 60) {
    setCenter(pin);
  }

  const failing = offline || map === 'failing';
  useEffect(() => {
    if (failing) {
      onFail?.();
    }
  }, [failing, onFail]);

  function handleClick({ currentTarget, clientX, clientY }) {
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    const pixels = [clientX - left - width / 2, top + height * 0.6 - clientY];
    onMovePin?.(
      offsetPoint(
        center,
        pixels.map(pixelOffset => pixelOffset * METRES_PER_PIXEL),
      ),
    );
  }

  return (
    <View style={style}>
      <svg role="img" aria-label={label} style={CANVAS} onClick={handleClick}>
        <rect width="100%" height="100%" fill="#F3EEE3" />
        <svg x="50%" y="60%" overflow="visible">
          <Streets />
          <g transform={`translate(${x} ${y})`}>
            <ellipse rx="10" ry="4" fill="#2B2B2B" opacity="0.2" />
            <path
              d="M0 0C-8-12-18-20-18-32a18 18 0 0 1 36 0C18-20 8-12 0 0z"
              fill="#F7941E"
            />
            <circle cy="-32" r="7" fill="#2B2B2B" />
          </g>
        </svg>
      </svg>
    </View>
  );
}

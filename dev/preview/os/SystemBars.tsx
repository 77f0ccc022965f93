import dayjs from 'dayjs';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Phone } from '../../fakes/phone';
import { getGlyphCharacter, type GlyphName } from '../Glyph';

const MASK_WIDTH = 120;
const MASK_HEIGHT = 50;
const MASK_PIXEL_RATIO = 3;
const TEXT_BASELINE = 31;
const ICON_FONT = '13px FontAwesome6Free-Solid';

const formatCurrentTime = () => dayjs().format('H:mm');

function drawMask(labels: { text: string; font: string; centerX: number }[]): string {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: MASK_WIDTH * MASK_PIXEL_RATIO,
    height: MASK_HEIGHT * MASK_PIXEL_RATIO,
  });
  const context = canvas.getContext('2d');
  if (!context) return 'none';
  context.scale(MASK_PIXEL_RATIO, MASK_PIXEL_RATIO);
  context.textAlign = 'center';
  for (const { text, font, centerX } of labels) {
    context.font = font;
    context.fillText(text, centerX, TEXT_BASELINE);
  }
  return `url(${canvas.toDataURL()})`;
}

function createIconLabel(name: GlyphName, centerX: number) {
  return { text: getGlyphCharacter(name), font: ICON_FONT, centerX };
}

/**
 * react-native-web ignores `StatusBar`, so both bars take their color from the pixels behind them:
 * their content is the mask of a backdrop filter.
 */
export function SystemBars({ phone }: { phone: Phone }) {
  const isOffline = useStore(phone, state => state.networkMode === 'offline');
  const hasNotifications = useStore(phone, state => state.notifications.length > 0);
  const [time, setTime] = useState(formatCurrentTime);
  useEffect(() => {
    const timer = setInterval(() => setTime(formatCurrentTime()), 1000);
    return () => clearInterval(timer);
  }, []);

  const leftMask = drawMask([
    { text: time, font: '15px Poppins-SemiBold', centerX: 50 },
    ...(hasNotifications ? [createIconLabel('droplet', 86)] : []),
  ]);
  const rightMask = drawMask([
    ...(isOffline ? [] : [createIconLabel('signal', 40)]),
    createIconLabel(isOffline ? 'plane' : 'wifi', 62),
    createIconLabel('battery-full', 84),
  ]);

  return (
    <div className="system-bars" aria-hidden>
      <div className="status-bar" style={{ maskImage: `${leftMask}, ${rightMask}` }} />
      <div className="camera-cutout" />
      <div className="home-bar" />
    </div>
  );
}

/** Home's illustration: a toll road that runs towards two volcanoes, lit by the time of day. */
import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { ROAD_COLORS, SCENES } from '@/constants/scenes';
import type { Scene } from '@/constants/scenes';
import { usePalette } from '@/lib/hooks/usePalette';

export const SCENE_HEIGHT = 176;
const STARS_PATH = 'M168 22h.1M205 44h.1M232 14h.1M300 18h.1M334 40h.1M366 16h.1M140 10h.1M378 52h.1';

function selectScene(hour: number): Scene {
  if (hour < 5 || hour >= 19) return SCENES.night;
  if (hour < 7) return SCENES.dawn;
  return hour < 16 ? SCENES.day : SCENES.dusk;
}

export const RoadScene = memo(function RoadScene({ hour }: { hour: number }): ReactElement {
  const scene = selectScene(hour);
  const palette = usePalette();
  return (
    <View
      aria-hidden
      className="justify-end"
      style={[StyleSheet.absoluteFill, { backgroundColor: scene.skyTop }]}
    >
      <Svg width="100%" height={SCENE_HEIGHT} viewBox="0 0 390 176" preserveAspectRatio="xMidYMin slice">
        <Defs>
          <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={scene.skyTop} />
            <Stop offset="0.6" stopColor={scene.skyMiddle} />
            <Stop offset="1" stopColor={scene.horizon} />
          </LinearGradient>
        </Defs>
        <Rect width="390" height="112" fill="url(#sky)" />
        {scene.hasStars && <Path d={STARS_PATH} stroke={scene.sun} strokeWidth="1.6" strokeLinecap="round" />}
        <Circle cx="268" cy={scene.sunY} r="26" fill={scene.sun} opacity="0.14" />
        <Circle cx="268" cy={scene.sunY} r="16" fill={scene.sun} />
        <Path
          d="M118 108Q178 90 203 56l6 3 7-4Q238 88 276 104Q308 90 326 66l5 2 6-3Q360 92 390 98V120H118Z"
          fill={scene.mountains}
        />
        <Path d="M0 98Q50 88 104 100T214 102T310 103T390 96V130H0Z" fill={scene.ridge} />
        <Path d="M0 112Q70 100 150 110T268 107T390 114V176H0Z" fill={scene.hills} />
        <Path d="M263 107h10L378 176H122Z" fill={ROAD_COLORS.asphalt} />
        <Path d="M263 107h1L134 176h-6ZM272 107h1L373 176h-5Z" fill={ROAD_COLORS.edgeLine} />
        <Path
          d="M267 109h1l-.8 4h-1.4ZM264.7 117h1.7l-1.3 7h-2.4ZM261 130h3l-2 11h-4Z"
          fill={ROAD_COLORS.laneLine}
        />
        <Path d="M329 134v-14M347 134v-14" stroke={ROAD_COLORS.laneLine} strokeWidth="1.5" opacity="0.6" />
        <Rect
          x="322"
          y="104"
          width="32"
          height="18"
          rx="2.5"
          fill={palette['plate-road']}
          stroke={ROAD_COLORS.laneLine}
        />
        <Path
          d="M329 118v-9m-3 3l3-3 3 3M336 110h13M336 116h9"
          fill="none"
          stroke={ROAD_COLORS.laneLine}
          strokeWidth="1.5"
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
});

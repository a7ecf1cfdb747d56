import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

const INK = '#132727';
const WHITE = '#FFFFFF';
const TEAL = '#5BC4B3';
const BLUE = '#36798A';
const BEAK = '#FFB74D';
const LOWER_BEAK = '#F29D2E';
const LEG = '#A46E3E';

const POSES = {
  idle: { tilt: 0, wingAngle: 0, pupil: [135, 64] },
  listening: { tilt: 7, wingAngle: 0, pupil: [136, 65] },
  thinking: { tilt: -5, wingAngle: -6, pupil: [134, 60] },
  speaking: { tilt: 0, wingAngle: 8, pupil: [135, 64], isBeakOpen: true },
  celebrating: { tilt: -7, wingAngle: 78, isBeakOpen: true },
};

const LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round', strokeWidth: 4 };

function Eye({ pupil }) {
  if (!pupil) return <Path d="M122 67q10-14 20 0" stroke={WHITE} {...LINE} strokeWidth={5} />;
  const [x, y] = pupil;
  return (
    <>
      <Circle cx={132} cy={64} r={12} fill={WHITE} />
      <Circle cx={x} cy={y} r={7} fill={INK} />
      <Circle cx={x + 2.5} cy={y - 3} r={2.4} fill={WHITE} />
    </>
  );
}

function Beak({ isOpen }) {
  if (!isOpen) return <Path d="M155 64l32 10q2 2-1 4l-29 9z" fill={BEAK} />;
  return (
    <>
      <Path d="M158 77l19 9-18 2z" {...LINE} fill={LOWER_BEAK} stroke={LOWER_BEAK} />
      <Path d="M155 63l30 3-27 11z" {...LINE} fill={BEAK} stroke={BEAK} />
    </>
  );
}

function Accents({ pose }) {
  if (pose === 'listening') {
    return <Path d="M54 44q-9 13-3 28M40 35q-14 20-4 44" stroke={TEAL} {...LINE} />;
  }
  if (pose === 'thinking') {
    return (
      <G fill={TEAL}>
        <Circle cx={160} cy={36} r={3.5} />
        <Circle cx={171} cy={26} r={5} />
        <Circle cx={186} cy={14} r={7.5} />
      </G>
    );
  }
  if (pose === 'celebrating') {
    return (
      <>
        <Path d="M36 22l4 10 10 4-10 4-4 10-4-10-10-4 10-4z" fill={BEAK} />
        <Path d="M172 12l3 8 8 3-8 3-3 8-3-8-8-3 8-3z" fill={TEAL} />
        <Path d="M184 112l2 6 6 2-6 2-2 6-2-6-6-2 6-2z" fill={BEAK} />
      </>
    );
  }
  return null;
}

/** The still artwork of one pose. `bodyColor` keeps the plumage visible on a dark background. */
export function KkachiDrawing({ pose, size, bodyColor }) {
  const { tilt, wingAngle, pupil, isBeakOpen } = POSES[pose];
  return (
    <Svg width={size} height={size} viewBox="0 0 200 200">
      <Ellipse cx={104} cy={184} rx={46} ry={6} fill={bodyColor} opacity={0.14} />
      <Path d="M96 162v20m-7 0h15M118 162v20m-7 0h15" stroke={LEG} {...LINE} strokeWidth={4.5} />
      <G transform={`rotate(${tilt} 106 160)`}>
        <Path d="M66 140 8 166q-6 4 1 8l12 4q5 1 9-2l50-22z" fill={BLUE} />
        <Path d="M62 132 6 146q-6 3 0 8l8 5q4 2 9 0l50-14z" fill={TEAL} />
        <Path
          d="M112 24c32 0 50 24 50 54 0 10 2 18 2 30 0 38-24 62-58 62-30 0-54-18-54-48 0-18 10-28 12-48 3-30 20-50 48-50z"
          fill={bodyColor}
        />
        <Path
          d="M163 104c2 40-22 66-57 66-10 0-19-2-27-6 22-8 26-26 28-44 2-14 14-18 26-16s22 6 30 0z"
          fill={WHITE}
        />
        <G transform={`rotate(${wingAngle} 82 110)`}>
          <Path d="M62 102c14-10 36-6 40 12 5 22-18 42-54 42 2-20 0-42 14-54z" fill={TEAL} />
          <Path d="M62 102c14-10 34-7 39 9-12 9-30 10-46 4 1-5 4-10 7-13z" fill={WHITE} />
        </G>
        <Path d="M104 26q-6-14 6-16-2 8 6 14zM114 25q2-12 13-10-6 5-4 12z" fill={bodyColor} />
        <Beak isOpen={isBeakOpen} />
        <Eye pupil={pupil} />
        <Ellipse cx={124} cy={87} rx={9} ry={5} fill={TEAL} opacity={0.45} />
      </G>
      <Accents pose={pose} />
    </Svg>
  );
}

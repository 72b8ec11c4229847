import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { usePalette } from '../../theme';
import palette from '../../theme/palette.json';

// It is dusk in either theme.
const { 'accent-solid': sky, 'on-solid': white, 'accent-tint': wall } = palette.light;
const { 'accent-tint': shade, warning: lamp } = palette.dark;

/** A house with its porch light on, fading into the page. It fills its parent. */
export function PorchPicture() {
  const { page } = usePalette();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="-400 0 1200 440"
      preserveAspectRatio="xMidYMax slice"
    >
      <Defs>
        <LinearGradient id="dusk" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={page} />
          <Stop offset="0.5" stopColor={sky} />
        </LinearGradient>
        <LinearGradient id="fade" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={page} stopOpacity={0} />
          <Stop offset="0.95" stopColor={page} />
        </LinearGradient>
      </Defs>
      <Rect x={-400} width={1200} height={438} fill="url(#dusk)" />
      <Circle cx={42} cy={296} r={56} fill={shade} opacity={0.5} />
      <Circle cx={366} cy={280} r={70} fill={shade} opacity={0.5} />
      <Path d="M84 208 200 122l116 86v142H84z" fill={wall} />
      <Path
        d="M66 220 200 120l134 100"
        fill="none"
        stroke={shade}
        strokeWidth={16}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={256} cy={258} r={46} fill={lamp} opacity={0.2} />
      <Circle cx={256} cy={258} r={28} fill={lamp} opacity={0.3} />
      <Path d="M246 250h20l-3 22h-14z" fill={lamp} />
      <Path d="M242 250l14-12 14 12zM248 272h16v3h-16z" fill={shade} />
      <Rect x={172} y={240} width={56} height={110} rx={6} fill={sky} />
      <Circle cx={217} cy={298} r={3.5} fill={lamp} />
      <Rect x={106} y={246} width={44} height={48} rx={6} fill={shade} />
      <Path d="M128 246v48M106 270h44" stroke={wall} strokeWidth={3} />
      <Rect x={-400} y={346} width={1200} height={92} fill={shade} />
      <Path d="M168 346h64l40 92H128z" fill={white} opacity={0.35} />
      <Rect x={-400} y={346} width={1200} height={94} fill="url(#fade)" />
    </Svg>
  );
}

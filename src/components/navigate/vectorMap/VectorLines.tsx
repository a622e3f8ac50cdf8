import { memo, type ReactElement, useMemo } from 'react';
import { Path } from 'react-native-svg';

import type { Projection } from '@/engine/geo/projection';
import type { NearbyPaths } from '@/engine/guidance/nearbyPaths';
import type { LatLonTuple } from '@/types/geo';
import type { MapLine } from '@/types/map';

import { MAP_COLORS } from '../map/mapColors';

/** Path data is in projected metres, so that panning and zooming never rebuild it. */
interface ScaleProps {
  projection: Projection;
  metresPerPoint: number;
}

interface StrokeProps extends Pick<MapLine, 'color' | 'width' | 'isDashed'> {
  testID: string;
  pathData: string;
  metresPerPoint: number;
}

function toPathData(lines: LatLonTuple[][], projection: Projection): string {
  const formatPoint = (point: LatLonTuple): string =>
    `${Math.round(projection.toX(point[1]))} ${-Math.round(projection.toY(point[0]))}`;
  return lines.map((points) => `M${points.map(formatPoint).join('L')}`).join('');
}

function Stroke({ testID, pathData, color, width, isDashed, metresPerPoint }: StrokeProps): ReactElement {
  const widthM = width * metresPerPoint;
  return (
    <Path
      testID={testID}
      d={pathData}
      fill="none"
      stroke={color}
      strokeWidth={widthM}
      strokeDasharray={isDashed ? [1.5 * widthM, 2.5 * widthM] : undefined}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export const VectorLine = memo(function VectorLine({
  line,
  projection,
  metresPerPoint,
}: ScaleProps & { line: MapLine }): ReactElement {
  const pathData = useMemo(() => toPathData([line.points], projection), [line.points, projection]);
  return <Stroke {...line} testID={`line-${line.id}`} pathData={pathData} metresPerPoint={metresPerPoint} />;
});

export const VectorNetwork = memo(function VectorNetwork({
  paths,
  roads,
  projection,
  metresPerPoint,
}: ScaleProps & NearbyPaths): ReactElement {
  const roadData = useMemo(() => toPathData(roads, projection), [roads, projection]);
  const pathData = useMemo(() => toPathData(paths, projection), [paths, projection]);
  return (
    <>
      <Stroke
        testID="nearby-roads"
        pathData={roadData}
        color={MAP_COLORS.road}
        width={3.5}
        metresPerPoint={metresPerPoint}
      />
      <Stroke
        testID="nearby-paths"
        pathData={pathData}
        color={MAP_COLORS.path}
        width={1.75}
        isDashed
        metresPerPoint={metresPerPoint}
      />
    </>
  );
});

import { DIAGRAM_HEIGHT, DIAGRAM_VIEWS, DIAGRAM_WIDTH } from './diagram-geometry';
import { DIAGRAM_TOUCH_TARGETS } from './diagram-touch-targets';

function containsPoint({ left, top, width, height }, { x, y }) {
  const percentFromLeft = (100 * x) / DIAGRAM_WIDTH - parseFloat(left);
  const percentFromTop = (100 * y) / DIAGRAM_HEIGHT - parseFloat(top);
  return (
    percentFromLeft >= 0 &&
    percentFromLeft <= parseFloat(width) &&
    percentFromTop >= 0 &&
    percentFromTop <= parseFloat(height)
  );
}

it.each(DIAGRAM_VIEWS.flatMap((view) => view.panels))(
  'selects $location with a tap on its marker',
  ({ location, marker }) => {
    const topmostTarget = DIAGRAM_TOUCH_TARGETS.findLast(({ frame }) => containsPoint(frame, marker));

    expect(topmostTarget.location).toBe(location);
  },
);

import { listDiagramMarkers } from './diagram-markers';
import { buildDefect } from '../../../../tests/support/factories/inspection';

it('numbers a marker like the list, which includes the defects that have no panel', () => {
  const defects = [buildDefect({ location: 'engineBay' }), buildDefect({ location: 'roof' })];

  expect(listDiagramMarkers(defects)).toMatchObject([{ location: 'roof', label: '2' }]);
});

it('merges the defects of a panel into one marker with their worst severity', () => {
  const defects = ['minor', 'major', 'moderate'].map((severity) => buildDefect({ severity }));

  expect(listDiagramMarkers(defects)).toMatchObject([{ label: '1+', worstSeverity: 'major' }]);
});

import { FileProgressCard } from '../../../components/shared/FileProgressCard';
import { Button, ListGroup, Sheet, useSheet } from '../../../components/ui';
import { describeGpxProblem } from '../../../domain/gpx/describeGpxProblem';
import type { PlannedRoute } from '../../../domain/routes/plannedRoute';
import { useServices } from '../../../hooks/useServices';
import type { RouteImportStep } from '../../../store/routeImportStore';
import { RoutePreview } from './RoutePreview';
import { RouteRow } from './RouteRow';

type Props = { step: RouteImportStep; onSelect: (route: PlannedRoute) => void; onChooseFile: () => void };

/** Every branch returns a Sheet at the root, so that React keeps one native sheet open from step to step. */
export function RouteImportSheet({ step, onSelect, onChooseFile }: Props) {
  const { routeImport } = useServices();
  const sheet = useSheet(routeImport.closeImport);

  async function closeSheetAndRun(action: () => void) {
    if (await sheet.close()) action();
  }

  function cancelReading() {
    routeImport.abortReading();
    return sheet.close();
  }

  if (step.status === 'reading') {
    return (
      <Sheet controller={sheet} title="Reading your route" isDismissible={false}>
        <FileProgressCard label={step.fileName} fraction={step.fraction} />
        <Button label="Cancel" variant="outline" onPress={cancelReading} />
      </Sheet>
    );
  }

  if (step.status === 'rejected') {
    return (
      <Sheet controller={sheet} {...describeGpxProblem(step.problem)}>
        <Button label="Choose another file" onPress={() => closeSheetAndRun(onChooseFile)} />
        <Button label="Close" variant="outline" onPress={sheet.close} />
      </Sheet>
    );
  }

  const selectRoute = (route: PlannedRoute) => closeSheetAndRun(() => onSelect(route));
  const [firstRoute] = step.routes;
  if (firstRoute && step.routes.length === 1) {
    return (
      <Sheet controller={sheet} title="Is this your route?">
        <RoutePreview route={firstRoute} />
        <Button label="Attach route" onPress={() => selectRoute(firstRoute)} />
        <Button label="Cancel" variant="outline" onPress={sheet.close} />
      </Sheet>
    );
  }

  return (
    <Sheet controller={sheet} title="Which is your route?" message="This file has more than one.">
      <ListGroup>
        {step.routes.map((route, index) => (
          <RouteRow key={index} route={route} onPress={() => selectRoute(route)} />
        ))}
      </ListGroup>
      <Button label="Cancel" variant="outline" onPress={sheet.close} />
    </Sheet>
  );
}

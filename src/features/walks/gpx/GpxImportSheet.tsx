import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';
import { FileProgressCard } from '../../../components/shared/FileProgressCard';
import { WalkSummaryCard } from '../../../components/shared/walks/WalkSummaryCard';
import { Button, Sheet, useSheet } from '../../../components/ui';
import { describeGpxProblem } from '../../../domain/gpx/describeGpxProblem';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useServices } from '../../../hooks/useServices';
import type { GpxImportStep } from '../../../store/gpxImportStore';

/** Shows the import that `services.gpx.importWalk` started, if there is one. */
export function GpxImportSheet() {
  const step = useStore(useServices().gpx.store, (state) => state.step);
  const isFocused = useIsFocused();
  return step && isFocused ? <StepSheet step={step} /> : null;
}

/** Every case returns a Sheet at the root, so that React keeps one native sheet open from step to step. */
function StepSheet({ step }: { step: GpxImportStep }) {
  const { gpx } = useServices();
  const navigation = useRootNavigation();
  const sheet = useSheet(gpx.closeImport);

  async function openWalk(walkId: string) {
    if (await sheet.close()) navigation.navigate('WalkDetail', { walkId });
  }

  async function pickAnotherFile() {
    if (await sheet.close()) await gpx.importWalk();
  }

  async function cancelReading() {
    // The import could otherwise complete during the closing animation.
    gpx.abortReading();
    await sheet.close();
  }

  switch (step.status) {
    case 'reading':
      return (
        <Sheet controller={sheet} title="Importing your walk" isDismissible={false}>
          <FileProgressCard label={step.fileName} fraction={step.fraction} />
          <Button label="Cancel" variant="outline" onPress={cancelReading} />
        </Sheet>
      );
    case 'saving':
      return (
        <Sheet controller={sheet} title="Importing your walk" isDismissible={false}>
          <FileProgressCard label="Saving to your history" fraction={1} />
          <Button label="Cancel" variant="outline" isDisabled onPress={cancelReading} />
        </Sheet>
      );
    case 'saved':
      return (
        <Sheet controller={sheet} title="Added to your history">
          <WalkSummaryCard walk={step.walk} />
          <Button label="Open walk" onPress={() => openWalk(step.walk.id)} />
          <Button label="Import another" variant="outline" onPress={pickAnotherFile} />
          <Button label="Done" variant="link" onPress={sheet.close} />
        </Sheet>
      );
    case 'duplicate':
      return (
        <Sheet
          controller={sheet}
          title="You already have this walk"
          message="The file covers the same day and time as this walk in your history."
        >
          <WalkSummaryCard walk={step.existingWalk} />
          <Button label="Open walk" onPress={() => openWalk(step.existingWalk.id)} />
          <Button
            label="Import anyway"
            variant="outline"
            onPress={() => gpx.saveRecording(step.recording, { allowsDuplicate: true })}
          />
          <Button label="Cancel" variant="link" onPress={sheet.close} />
        </Sheet>
      );
    case 'rejected':
      return (
        <Sheet controller={sheet} {...describeGpxProblem(step.problem)}>
          <Button label="Choose another file" onPress={pickAnotherFile} />
          <Button label="Close" variant="outline" onPress={sheet.close} />
        </Sheet>
      );
    case 'saveFailed':
      return (
        <Sheet
          controller={sheet}
          title="Couldn’t save this walk"
          message="Your history hasn’t changed. Free some space on the phone and try again."
        >
          <WalkSummaryCard walk={step.recording.walk} />
          <Button label="Try again" onPress={() => gpx.saveRecording(step.recording)} />
          <Button label="Cancel" variant="outline" onPress={sheet.close} />
        </Sheet>
      );
  }
}

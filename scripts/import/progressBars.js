// Shows an import's progress on standard error: one bar per stage, or periodic lines without a terminal.
import cliProgress from 'cli-progress';

const BAR_OPTIONS = { format: '{label} {bar} {value}/{total}', noTTYOutput: true, notTTYSchedule: 10_000 };

/** Resolves to the result of `runImport(onProgress)`. */
export async function runWithProgressBars(runImport) {
  const bar = new cliProgress.SingleBar(BAR_OPTIONS, cliProgress.Presets.shades_classic);
  let currentStage;
  function updateBar({ stage, completedCount, totalCount }) {
    if (stage !== currentStage) {
      bar.stop();
      bar.start(totalCount, 0, { label: stage.padEnd(20) });
      currentStage = stage;
    }
    bar.update(completedCount);
  }
  try {
    return await runImport(updateBar);
  } finally {
    bar.stop();
  }
}

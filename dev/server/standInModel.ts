import type { ChatContext, PhaseSymptomCounts } from '@moonwren/core';
import type { LanguageModel } from '@moonwren/server';

const LISTED_ITEM_COUNT = 3;

function formatSymptom({ symptom }: { symptom: string }): string {
  return symptom.replaceAll('_', ' ');
}

function describeContext({ mode, pregnancyWeek, cycleDay, symptoms }: ChatContext): string {
  const facts = {
    Mode: mode,
    'Pregnancy week': pregnancyWeek,
    'Cycle day': cycleDay,
    'Top symptoms': symptoms.slice(0, LISTED_ITEM_COUNT).map(formatSymptom).join(', ') || 'none',
  };
  return [
    '**This is a stand-in, not a language model.** A model would answer using this context:',
    '',
    ...Object.entries(facts).flatMap(([label, value]) => (value ? `- ${label}: ${value}` : [])),
  ].join('\n');
}

function describeCounts({ cycleCount, phases }: PhaseSymptomCounts): string {
  const statements = phases.flatMap(({ phase, symptoms: [first] }) =>
    first
      ? `You logged ${formatSymptom(first)} in the ${phase} phase in ${first.cycleCount} of ${cycleCount} cycles.`
      : [],
  );
  return [
    ...statements.slice(0, LISTED_ITEM_COUNT),
    'These come from a stand-in, not a language model.',
  ].join('\n');
}

/** Restates the JSON in the prompt: the last line of a chat's system message, or the pattern counts. */
export const standInModel: LanguageModel = {
  async generateReply([systemMessage, userMessage]) {
    const lastLine = systemMessage?.content.split('\n').at(-1);
    return lastLine?.startsWith('{')
      ? describeContext(JSON.parse(lastLine))
      : describeCounts(JSON.parse(String(userMessage?.content)));
  },
};

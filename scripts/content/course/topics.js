import { topicSchema } from './schemas.js';

const TOPICS = 'content/topics.yaml';

export function readTopics(build) {
  build.topics = [...build.readNamed(TOPICS, topicSchema, 'id').values()];
  build.sharedKeys.push(...build.topics.map((topic) => build.usePicture(topic.picture, build.at(topic))));
}

export function checkTopic(build, entry) {
  if (!build.topics.some(({ id }) => id === entry.topic)) {
    build.report(build.at(entry, 'topic'), `no topic "${entry.topic}" in ${TOPICS}`);
  }
}

// The topic that most of the cards share. A picture counts double, and function words have no say.
export function mainTopic(cards) {
  const weightOf = (topic) =>
    cards
      .filter((card) => card.themeTag === topic && topic !== 'function')
      .reduce((sum, card) => sum + (card.picture ? 2 : 1), 0);
  return cards.map((card) => card.themeTag).sort((a, b) => weightOf(b) - weightOf(a))[0];
}

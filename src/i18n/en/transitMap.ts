export const transitMap = {
  title: 'City map',
  loading: 'Loading the map',
  failedTitle: "Couldn't show the map",
  failedMessage: 'Routes and reports still work.',
};

import { SAMPLE_CITY_DIRECTORY } from '../../scripts/paths';
import { createPlaywrightConfig } from '../support/playwrightConfig';

export default createPlaywrightConfig(SAMPLE_CITY_DIRECTORY);

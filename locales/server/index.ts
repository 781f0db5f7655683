import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';
import ja from './ja.json';
import ko from './ko.json';
import pl from './pl.json';
import pt from './pt.json';
import ru from './ru.json';
import tr from './tr.json';
import uk from './uk.json';

/**
 * The words of mail and of the deletion page. The codes name no region, so that every region finds its language.
 * A request that names no language gets the first.
 */
export const CATALOGUES = { en, de, es, fr, it, pl, pt, tr, ru, uk, ja, ko };

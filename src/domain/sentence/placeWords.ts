/** Words that say what kind of place a phrase names, or that it names none. */
import { setOf } from './grammarWords';

/** One of these closes the name of a place: "climbing wall", "Victoria station". */
export const VENUES = setOf(`
  cafe café bar pub restaurant bakery shop store market supermarket mall diner canteen brewery hotel hostel
  gym pool wall studio court courts track field pitch rink course stadium club class group choir workshop
  park garden gardens playground beach lake river farm allotment square street road lane bridge harbour marina
  library museum gallery theatre theater cinema hall centre center church mosque temple synagogue
  school nursery college university campus office lab room house kitchen space gate gates station stop airport
  hospital clinic surgery salon festival conference meetup fair concert gig quiz show launch offsite retreat`);

/** These may be part of a gathering's name, but are not offered as a new place. */
export const OCCASIONS = setOf('party wedding funeral birthday meeting christmas easter');

export const MEALS_AND_TIMES = setOf(`
  breakfast brunch lunch dinner supper tea lunchtime dinnertime teatime bedtime break breaktime recess interval
  noon midday midnight dawn dusk sunrise sunset half quarter`);

/** "At the moment", "in person" and "in May". */
export const NOWHERE = setOf(`
  home least all moment end start time back front same table march april may june july august person passing`);

label: A big trip
need: courage
keywords: [
  big trip, a big trip, trip, going on a trip, family trip, road trip, field trip, school trip,
  camping trip, vacation, going on vacation, holiday, going on holiday, travel, traveling,
  travelling, journey, flight, first flight, long flight, scared of flying, airport, plane ride,
  airplane ride, on a plane, long drive, long car ride, car ride, train ride, are we there yet,
  suitcase, packing for a trip, passport, hotel, cruise, going abroad, visiting grandma,
  visiting grandparents, visiting family, sleepover, away from home, sleepaway camp,
  going to grandma's, going to grandpa's, on an airplane, first time flying, first time on a plane,
  first time on an airplane, hour drive, long ride, in the car for, car seat, carsick, car sick,
  disney world, disneyland, going to disney, theme park, spring break, getaway, layover, ferry,
  jet lag, airbnb, cabin, going camping, staying with grandma, weekend away, fly to, drive to,
  driving to, going to the museum, excursion, visit cousins, visit family, visit relatives,
  visit friends in,
  ]
hints: [
  drive, fly, plane, airplane, visit, pack, luggage, tour, museum, wedding, resort, outing, miles,
  country, motel,
  ]

openings:
  - ages: any
    scene: { room: bedroom, pose: hold, mood: worried, prop: backpack }
    simple: |
      {hero} felt fluttery about the big trip.
      + {their} own bed would not fit in the bag.
    rich: |
      {hero} had packed for the big trip, and the bag would barely close.
      Even so, it did not have {their} own bed in it, or {their} own window.
      + {they} wanted to go, and {they} wanted everything to stay the same.
      {they} sat on top of the bag and looked around the quiet room.
  - ages: any
    scene: { room: living_room, pose: think, mood: calm, prop: map }
    simple: |
      {hero} looked at the map for the trip.
      + Here was home, and way over there was there.
    rich: |
      On the map, the whole trip was no longer than {hero}’s hand.
      In real life it would take hours and end somewhere strange.
      + The map did not say what it smelled like or what was for dinner.
      {they} rested a finger on the spot and tried to picture it.
  - ages: any
    scene: { room: living_room, pose: sit, mood: frustrated, prop: backpack }
    simple: |
      {hero} could not wait for the trip to start.
      + The bags were all lined up by the door.
    rich: |
      The bags were by the door, and {hero} had been ready for an hour.
      Nobody had mentioned that a big trip is mostly waiting.
      + The grown-ups kept going back to check things they had just checked.
      {they} sat down among the luggage and listened to the clock.
  - ages: any
    scene: { room: bedroom, pose: think, mood: worried, prop: backpack }
    simple: |
      {hero} would soon go far, far away.
      + It made {them} feel fizzy and funny inside.
    rich: |
      Soon {hero} would be going a very long way from home.
      [young] There would be loud engines, long lines, and a bed {they} had never met.
      [else] There would be crowds, long hours, and nothing where {they} had left it.
      + It was hard to tell the excited feeling from the nervous one.
      {they} watched a thin white trail stretch slowly across the sky.

echoes:
  - ages: any
    simple: |
      {hero}’s trip had hit its first bump.
    rich: |
      Every trip has a bumpy stretch, and this was clearly it.
  - ages: any
    simple: |
      Packing had been much easier than this.
    rich: |
      Next to this, a long trip did not seem so hard to {hero}.
  - ages: any
    simple: |
      {hero} had not packed for this!
    rich: |
      Of all the things {hero} had packed, not one was any use for this.
  - ages: any
    simple: |
      There was no map for this part.
    rich: |
      There was no map for this part, so {hero} would have to find the way.

endings:
  - ages: any
    scene: { room: living_room, pose: walk, mood: happy, prop: backpack }
    simple: |
      “Time for our trip!” a grown-up called.
      + Trips were not so strange now.
      {hero} had been to {land}, so off {they} went.
    rich: |
      “Time to go,” called a grown-up, and this time it really was.
      {hero} had been on one journey already and had come home just fine.
      + This one even came with snacks.
      {they} had even {feat}, so {they} carried {their} own {bag/bags} out.
  - ages: any
    scene: { room: living_room, pose: wave, mood: happy, prop: backpack }
    simple: |
      Home had waited for {hero}, and it would again.
      + It was good at staying put.
      {they} waved to it, and the big trip began.
    rich: |
      {hero} took a last look around and told home to wait right there.
      Home was good at that and had never once wandered off.
      + It would be all the nicer for having been missed.
      It had waited while {they} {were} in {land}, so now the big trip could begin.
  - ages: any
    scene: { room: living_room, pose: hold, mood: happy, prop: map }
    simple: |
      Soon {hero} {was} in a seat, on {their} way.
      + The world slid by, all new.
      Was that {companion}, waving from a hill?
    rich: |
      Before long, {hero} {was} settled in a seat with the world sliding by.
      The streets {they} knew ran out, and ones {they} did not know took over.
      + Any one of them might have a friend at the end of it.
      {they} leaned toward the window, keeping an eye out for {companion}.
  - ages: any
    scene: { room: bedroom, pose: hold, mood: happy, prop: backpack }
    simple: |
      {hero} packed one more thing for the trip.
      + It took up no room at all.
      It was {a thing} from {companion}, to feel brave.
    rich: |
      {hero} thought of one more thing that might be useful on a trip.
      {they} opened the bag an inch and slid in {a thing} from {companion}.
      + It was the only thing all day that had fit on the first try.
      Then {they} zipped it shut and set off to see somewhere new.

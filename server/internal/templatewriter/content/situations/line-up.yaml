label: Line up
need: switch
keywords: [
  line up, lineup, line-up, lining up, line, in line, get in line, stay in line, wait in line,
  waiting in line, stand in line, standing in line, walk in line, walking in line, line leader,
  first in line, last in line, back of the line, cutting in line, pushing in line, single file,
  queue, queuing, hallway, quiet in the hall, hall walking, walking feet, hands to yourself,
  personal space, caboose, door holder, fire drill, waiting, patience, in the halls, hallways,
  corridor, straight line, walk quietly, walking to the, walk to the, wait their turn in line,
  be first, first to the door, lockdown drill, marshmallow feet, one behind the other,
  ]
hints: [
  hall, stairs, wait, patient, impatient, budging, cutting, drill, march, row, specials,
  ]

openings:
  - ages: any
    scene: { room: classroom, pose: stand, mood: frustrated }
    simple: |
      [group] {hero} all wanted to be first in line.
      [else] {hero} wanted to be first in line.
      + But a line has just one front.
    rich: |
      [group] It was time to line up, and {hero} all wanted to be first.
      [else] It was time to line up, and {hero} badly wanted to be first.
      The trouble with a line is that it only has one front.
      + It has any amount of middle, but nobody ever asks for that.
      {they} stopped short and gazed at the door, which seemed miles away.
  - ages: any
    scene: { room: classroom, pose: think, mood: frustrated }
    simple: |
      {hero} waited in line, and waited some more.
      + The line did not go one inch.
    rich: |
      {hero} had been waiting in line for what felt like a year.
      [young] Somebody needed a shoe tied, and then somebody needed the other one tied.
      [else] Every time it was about to move, someone had to go back for something.
      + Waiting would be fine if there were anything to do during it.
      {they} watched the thin hand of the clock creep all the way around.
  - ages: any
    scene: { room: classroom, pose: stand, mood: surprised }
    simple: |
      {hero} did not like to line up.
      + Bump, bump went all the elbows.
    rich: |
      “Line up, please,” said the teacher, and {hero} really did try.
      But the line bent, bulged, and grew a second tail.
      + There seemed to be far more elbows in it than people.
      At last it tied itself in a knot and stopped moving altogether.
  - ages: any
    scene: { room: playground, pose: stand, mood: sad, prop: bell }
    simple: |
      At line-up time, {hero} hung back.
      + Lines were slow, and lines were dull.
    rich: |
      The bell rang for lining up, and {hero} pretended it was a bird.
      Lines meant quiet voices, slow going, and the back of someone’s head.
      + Nothing exciting had ever been known to happen in one.
      {they} hung back for one more second and looked up at the sky.

echoes:
  - ages: any
    simple: |
      This was worse than a slow line.
    rich: |
      {hero} might as well have been stuck in a line that was going nowhere.
  - ages: any
    simple: |
      Next to this, lining up was easy.
    rich: |
      {hero} could tell that rushing to the front would not help here, either.
  - ages: any
    simple: |
      {hero} felt stuck, like at the back of a line.
    rich: |
      {hero} had to wait and think, which was just what lines were like.
  - ages: any
    simple: |
      It was all a muddle, like a bumpy line.
    rich: |
      Everything was out of order, like a line with three fronts and no back.

endings:
  - ages: any
    scene: { room: classroom, pose: walk, mood: happy }
    simple: |
      {hero} had {feat}, so a line was easy.
      + Front or back, both would get there.
      {they} got in line, all set to go.
    rich: |
      Having {feat}, {hero} slipped into line without a fuss.
      The back, {they} noticed, was going to the same place as the front.
      + It would get there about four seconds later.
      The door swung open, and off {they} went, as smooth as a train.
  - ages: any
    scene: { room: classroom, pose: stand, mood: calm }
    simple: |
      {hero} saved a space in line for {companion}.
      + That took a lot of room.
      Then {they} lined up, happy in any spot.
    rich: |
      {hero} lined up and left a little elbow room this time.
      With nobody bumping anybody, the whole line came out straight.
      + The teacher counted heads and looked pleasantly amazed.
      Down the hall {they} went, with a gap just right for {companion}.
  - ages: any
    scene: { room: classroom, pose: walk, mood: happy }
    simple: |
      “{I/We} {feat},” whispered {hero}.
      + The news went from ear to ear.
      Any spot in line was fine for telling that!
    rich: |
      {hero} got in line and passed a whisper along it.
      “{I/We} {feat},” went the whisper, from one ear to the next.
      + By the time it reached the end, the wait was already over.
      The line began to move, and {they} went right along with it.
  - ages: any
    scene: { room: playground, pose: walk, mood: determined }
    simple: |
      {hero} came over, as quiet as {a local}.
      + There was no need to push or rush.
      Then {they} stood in line, ready to go.
    rich: |
      A line, {hero} decided, was how explorers would set out.
      {they} took {their} {place/places} in it, as if it led to {land}.
      + Who could say what might be waiting around the next corner?
      The teacher gave the signal, and {they} followed the line through the door.

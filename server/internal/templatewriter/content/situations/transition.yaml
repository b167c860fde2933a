label: Transition
need: switch
keywords: [
  transition, transitions, transition time, switching activities, changing activities,
  next activity, between activities, what comes next, time to stop, stop playing, stopping play,
  won't stop, time to go, time to leave, leaving, leaving the park, leaving the playground,
  won't leave, doesn't want to leave, five more minutes, time's up, timer, turn off, screen time,
  turn off the tv, tablet, ipad, change of plans, change in routine, schedule change, routine,
  moving on, all done, come inside, coming inside, end of playtime, coming in from, come in from,
  come back inside, free play to, from play to, centers to, rotate centers, switch centers,
  switch gears, one thing to the next, moving between, time is up, video games off, get off the,
  put down the, switch off, turning off, one more episode, one more minute, leave the playdate,
  leave the pool, hard to stop, unexpected change, plans changed, hates change,
  ]
hints: [
  switch, change, stop, next, centers, stations, rotation, screen, tv, youtube, phone, episode,
  schedule, warning, flexible, rigid, leave, finish, ending, shift,
  ]

openings:
  - ages: young
    scene: { room: living_room, pose: sit, mood: frustrated, prop: blocks }
    simple: |
      It was time to stop, but {hero} wanted more.
      + This was the very best part!
    rich: |
      “Time to stop,” said a grown-up, right in the middle of the best part.
      {hero} had a tower going, and it needed just three more blocks.
      + Why did nobody ever say that during the boring parts?
      {they} kept quite still, in case that made the clock keep still too.
  - ages: older
    scene: { room: living_room, pose: sit, mood: frustrated }
    simple: |
      Time was up, but {hero} {was} not done.
      + {they} had been so close to the end.
    rich: |
      “Time’s up,” came the call, when {hero} had only just gotten into it.
      Half an hour could not possibly have gone by, but the clock backed it up.
      + People said “just stop” as if a brain came with a switch.
      {they} stayed frozen in place, half in one thing and half in the next.
  - ages: any
    scene: { room: classroom, pose: think, mood: worried, prop: bell }
    simple: |
      Ding went the timer, but {hero} {was} not done.
      + The next thing might not be as fun.
    rich: |
      The timer rang, which meant it was time for the next thing.
      But {hero} had not finished with this thing, and {they} liked it here.
      + Switching felt like being pulled out of a warm bath too soon.
      {they} listened as the ring grew thinner and thinner and was gone.
  - ages: any
    scene: { room: playground, pose: stand, mood: frustrated, prop: ball }
    simple: |
      {hero} did not want to stop and leave.
      + “One more turn,” {they} said, three times.
    rich: |
      It was time to leave, and {hero} wanted very much to stay.
      {they} had already had one last turn and one very last turn.
      + There did not seem to be any kind of turn after that.
      The ball rolled away across the ground, slowed down, and stopped.
  - ages: any
    scene: { room: classroom, pose: think, mood: worried }
    simple: |
      {hero} did not want the fun to end.
      + The next thing might not be as good.
    rich: |
      One part of the day was over, and the next had not yet begun.
      {hero} never liked the gap between, when everything moved at once.
      + Chairs scraped, lids snapped, and nothing stayed where it had been.
      {they} stayed right where {they} {were} until the noise had settled.

echoes:
  - ages: any
    simple: |
      {hero} felt stuck, like at stopping time.
    rich: |
      {hero} knew this stuck feeling, because it came whenever it was time to stop.
  - ages: any
    simple: |
      Now {hero} did not know what came next.
    rich: |
      Once again, {hero} could not tell what was going to come next.
  - ages: any
    simple: |
      {hero} had to stop, and try the next thing.
    rich: |
      Letting go of a plan was as hard as leaving a good game.
  - ages: any
    simple: |
      {hero} had to stop and think again.
    rich: |
      Like leaving a good game, this was harder than it looked.

endings:
  - ages: young
    scene: { room: classroom, pose: wave, mood: happy }
    simple: |
      {hero} had left {land}, and that was okay.
      + The game would keep for next time, too.
      “Bye, game,” {they} said, “what’s next?”
    rich: |
      {hero} took one good look, so {they} would know where {they} had left off.
      The fun would keep, the way a book keeps its place.
      + It might even be better for having had a rest.
      Leaving {companion} had been all right, so {they} went to see what came next.
  - ages: older
    scene: { room: living_room, pose: walk, mood: calm }
    simple: |
      {hero} found a good place to stop.
      + It would all be there next time.
      So would {companion}, so {they} moved on.
    rich: |
      {hero} found a decent place to stop, and stopped there.
      It was easier than it had looked a little while ago.
      + Nobody even had to call twice, which caused some surprise.
      The fun would keep, and so would {land}, so {they} got on with the day.
  - ages: any
    scene: { room: living_room, pose: walk, mood: happy }
    simple: |
      {hero} counted down: three, two, one, stop!
      + {companion} would have been proud.
      Then {they} went on to the next thing.
    rich: |
      This time {hero} did the counting, from five all the way down to one.
      Where the zero should have gone, {they} went {sound}, just like {companion}.
      + Stopping felt different when it was {their} own idea.
      Then {they} put everything down and went on to the next thing.
  - ages: any
    scene: { room: classroom, pose: walk, mood: determined }
    simple: |
      It had been fun to meet {companion}.
      + The next thing might be fun, too.
      So {hero} went to see what came next.
    rich: |
      {hero} found a grown-up and asked exactly what was coming next.
      It sounded much smaller once it had been said out loud.
      + Part of it even sounded as though it might be fun.
      The last surprise had been {companion}, so {they} led the way there.
  - ages: any
    scene: { room: playground, pose: walk, mood: happy }
    simple: |
      {hero} had {feat}, and could stop now.
      + {they} took one last look around.
      It was time to go, and off {they} went.
    rich: |
      It was still time to go, but now {hero} felt ready for it.
      {they} picked the best moment of the day to carry along.
      + It weighed nothing at all, and it fit in any pocket.
      {they} had {feat}, which was hard to beat, and {they} got going.

label: Home time
need: switch
keywords: [
  home time, hometime, going home, go home, time to go home, heading home, ride home, bus home,
  pick-up, pickup, pick up time, pickup time, picked up, late pickup, last one picked up,
  waiting for pickup, waiting for parents, waiting for mom, waiting for dad, end of day,
  end of the day, end of school, dismissal, closing circle, goodbye circle, goodbye song,
  closing time, last bell, after school, aftercare, pack up, packing up, pack backpack,
  leaving daycare, leaving school, see you tomorrow, parents are coming, parents arrive,
  families arrive, grown-ups arrive, until mom comes, until dad comes, when is mom coming, cubby,
  cubbies, carpool, car line, bus line, final bell, day is over, wrap up the day, last few minutes,
  before they leave, sign out, get picked up, minutes of the day, until tomorrow, bell rings,
  end of our day, goodbye time,
  ]
hints: [
  bell, backpack, parents, closing, wrap up, 3pm, 5pm, folders, belongings, farewell,
  ]

openings:
  - ages: any
    scene: { room: classroom, pose: sit, mood: worried, prop: backpack }
    simple: |
      {hero} waited and waited for home time.
      + Who would be the next to come?
    rich: |
      It was nearly home time, which is the slowest time there is.
      {hero} looked up whenever the door made the smallest sound.
      + So far it had been the wind twice and a mop once.
      {they} rested {their} {chin/chins} on {their} hands and went on watching it.
  - ages: any
    scene: { room: classroom, pose: think, mood: sad, prop: backpack }
    simple: |
      At home time, {hero} wanted to stay.
      + Well, {they} wanted to go home, too.
    rich: |
      The day was nearly over, and {hero} felt pulled two ways.
      {they} wanted to go home, and {they} also wanted to stay.
      + Nobody had worked out yet how to do both at once.
      Along the wall, the coats hung quietly and waited on their hooks.
  - ages: any
    scene: { room: classroom, pose: hold, mood: sleepy, prop: backpack }
    simple: |
      {hero} had to pack up for home.
      + But it had been such a long, long day.
    rich: |
      It was time to pack for home, and {hero} had run out of steam.
      [young] There was a wet painting to carry and a mitten to find.
      [else] There were papers to gather and a water bottle to hunt down.
      + Everything had fit that morning, but it seemed to have grown.
      {they} sat beside {their} open {bag/bags} while the room grew quiet.
  - ages: any
    scene: { room: classroom, pose: think, mood: calm }
    simple: |
      “Is it home time yet?” asked {hero}.
      + “Soon,” said the teacher, but soon was so slow.
    rich: |
      “How long until home time?” asked {hero}, for the fourth time.
      The teacher said soon, but soon could mean almost anything.
      + {they} had saved up a whole day of things to tell.
      The late sun stretched across the floor and lay there, not moving.

echoes:
  - ages: any
    simple: |
      Now home felt a long way off to {hero}.
    rich: |
      Home had felt far away all afternoon, and now it felt farther still.
  - ages: any
    simple: |
      Time went slow, like waiting to go home.
    rich: |
      The minutes dragged for {hero}, just as they did before home time.
  - ages: any
    simple: |
      {hero} wanted to fix this before home time.
    rich: |
      {hero} wanted this story to have a good ending to tell at home.
  - ages: any
    simple: |
      {hero} wished it was home time already.
    rich: |
      {hero} thought of the hello that was waiting at the end of the day.

endings:
  - ages: any
    scene: { room: classroom, pose: wave, mood: happy, prop: backpack }
    simple: |
      The door swung wide, and it was home time!
      + There was a face {they} knew so well.
      “Guess what, {I/we} {feat}!” called {hero}.
    rich: |
      Soon the door opened, and it really was time to go home.
      {hero} had so much to tell that it all got stuck.
      + It would take the whole way back, and maybe dinner too.
      “{I/We} {feat},” {they} began, and {they} talked all the way out the door.
  - ages: any
    scene: { room: classroom, pose: hold, mood: happy, prop: backpack }
    simple: |
      {hero} packed up, with {a thing} from {companion}.
      + Zip went the bag, all set to go.
      Then {they} waved and headed home.
    rich: |
      {hero} packed up one thing after another, including {a thing} from {companion}.
      It all fit, with a little room left over for the adventure.
      + That would not show, but {they} would know it was in there.
      {they} zipped up, waved to the teacher, and headed for home.
  - ages: any
    scene: { room: playground, pose: walk, mood: happy, prop: backpack }
    simple: |
      {hero} had said bye to {companion}, and now to the room.
      + It would all be here next time.
      Home was the best trip of all.
    rich: |
      {hero} said goodbye to the room, which would keep until next time.
      Outside, the light had turned the color of warm toast.
      + Somewhere not far off, a kitchen was starting to smell good.
      {they} set off for home, wondering what {companion} was having for dinner.
  - ages: any
    scene: { room: classroom, pose: cheer, mood: happy, prop: backpack }
    simple: |
      And look, it was home time for {hero}!
      + Someone called out a big hello.
      {they} talked about {companion} the whole way.
    rich: |
      {hero} talked over the trip to {land} and forgot to watch the clock.
      Left alone, the clock hurried right along to home time.
      + It was almost a surprise when the teacher called {them}.
      {they} gathered {their} things and went out to the best hello of the day.

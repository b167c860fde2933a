label: The dark
need: settle
night: true
keywords: [
  the dark, dark, darkness, afraid of the dark, scared of the dark, fear of the dark, dark room,
  monster, monsters, scared of monsters, monster under the bed, under the bed, in the closet, ghost,
  boogeyman, shadows, scary shadows, noises at night, scary noises, scared at night,
  afraid at night, scared at bedtime, nighttime fears, bad dream, bad dreams, scary dream,
  nightmare, nightmares, night terrors, night light, nightlight, lights on, wakes up scared,
  scared to sleep, afraid to sleep alone, thunder, thunderstorm, power outage, afraid of monsters,
  dark at night, because of the dark, because of monsters, monsters at bedtime, dark at bedtime,
  about the dark, about monsters, in her room at night, in his room at night, scared of her room,
  scared of his room, scared of the basement, upstairs alone, hears noises, strange noises, creepy,
  spooky, bad guys, burglars, robbers, door open at night, hall light, light on, storm, lightning,
  boogie man, bogeyman, monster in, monsters in, lights go off, lights are off, scared in her room,
  scared in his room,
  ]
hints: [
  scary, closet, creak, noises, basement, flashlight, zombie, skeleton, halloween, lurking, spooked,
  ]

openings:
  - ages: any
    scene: { room: bedroom, pose: sit, mood: worried, prop: blanket }
    simple: |
      [group] At the sleepover, {hero} did not like the dark.
      [else] {hero} did not like the dark.
      + It made the room look all wrong.
    rich: |
      [group] {hero} were having a sleepover, and the dark made the room look strange.
      [else] When the light went off, {hero}’s room seemed to turn into a different one.
      The corners moved farther away, and the closet got bigger.
      + {they} knew it was the same room, but knowing did not help much.
      {they} pulled the blanket up to {their} {chin/chins} and listened to the dark.
  - ages: young
    scene: { room: bedroom, pose: think, mood: worried, prop: lantern }
    simple: |
      [group] At the sleepover, {hero} saw shapes in the dark.
      [else] {hero} did not like the shapes in the dark.
      + Was that a monster, or was it just a coat?
    rich: |
      [group] At the sleepover, {hero} had spotted a lumpy shape in the dark.
      [else] There was a lumpy shape in the dark, and {hero} had an eye on it.
      By day it was a coat, but now it looked like a monster.
      + So far it had done nothing but hang there, as coats do.
      {they} lay very still and peeked at it over the covers.
  - ages: older
    scene: { room: bedroom, pose: sit, mood: worried, prop: lantern }
    simple: |
      [group] At the sleepover, {hero} tried not to mind the dark.
      [else] {hero} felt too old to mind the dark.
      + But the dark did not ask how old you were.
    rich: |
      [group] At the sleepover, none of {hero} would admit that the dark still got to them.
      [else] {hero} had not told anyone that the dark still got to {them}.
      By day it seemed silly, but by day there was no dark to argue back.
      + The trouble with a good imagination is that it works nights.
      {they} lay stiff as a board and listened to nothing at all.
  - ages: any
    scene: { room: bedroom, pose: sit, mood: worried }
    simple: |
      [group] At the sleepover, {hero} did not want bad dreams.
      [else] {hero} did not want a bad dream to come.
      + So {they} tried to keep both eyes open.
    rich: |
      [group] At the sleepover, {hero} kept their eyes open in case of bad dreams.
      [else] {hero} did not want to close {their} eyes, in case of a bad dream.
      Dreams were not real, but they were very good at pretending.
      + Morning seemed to be on the far side of a lot of dark.
      {they} watched the thin line of light beneath the door.
  - ages: any
    scene: { room: bedroom, pose: hold, mood: worried, prop: lantern }
    simple: |
      [group] At the sleepover, {hero} heard creaks in the dark.
      [else] {hero} heard creaks in the dark, and worried.
      + The house never did that in the day!
    rich: |
      [group] It was a sleepover, and the house made noises that it never made by day.
      [else] The house made noises in the dark that it never made by day.
      {hero} had counted two creaks, a tick, and a long, low hum.
      + {they} wished {they} could see what each one was, just to be sure.
      {they} clicked on a small light and sat inside its yellow circle.

echoes:
  - ages: any
    simple: |
      {hero} felt lost, like in the dark.
    rich: |
      Not knowing what to do felt a lot like lying in the dark.
  - ages: any
    simple: |
      {hero} had felt this way in the dark, too.
    rich: |
      Still, {hero} knew that even in the dark, you see more if you wait.
  - ages: any
    simple: |
      {hero} wished for a night-light, and an idea.
    rich: |
      This was as scary as the dark, and {hero} wished for a light to turn on.
  - ages: any
    simple: |
      {hero}’s worry grew big, like a shadow.
    rich: |
      {hero} knew from the dark that a small problem can throw a big shadow.

endings:
  - ages: any
    scene: { room: bedroom, pose: sleep, mood: calm, prop: blanket }
    simple: |
      “{refrain},” said {hero}, looking around.
      + The coat was a coat, and the chair was a chair.
      Safe in bed, {they} fell asleep.
    rich: |
      “{refrain},” said {hero}, and took a slow look around the room.
      The shapes were only coats, and the closet held nothing but socks.
      + It was all {their} own stuff, with the color turned down for the night.
      {they} wished it good night and fell asleep, safe in bed.
  - ages: any
    scene: { room: bedroom, pose: sleep, mood: calm, prop: star }
    simple: |
      Now the dark felt soft to {hero}.
      + It was where the stars came out.
      “{refrain},” {they} whispered, and slept.
    rich: |
      The dark was still there, but it seemed softer to {hero} now.
      It had been holding a whole window of stars the entire time.
      + Close by, a grown-up who loved {them} was near enough to hear a call.
      “{refrain},” {they} whispered, and let the night tuck {them} in to sleep.
  - ages: any
    scene: { room: bedroom, pose: sleep, mood: sleepy }
    simple: |
      {hero} picked out a good dream to have.
      + It had a new friend in it.
      “{refrain},” {they} yawned, and fell asleep.
    rich: |
      {hero} got into bed with a good dream already picked out.
      It had a new friend in it, and {they} knew that it ended well.
      + There was no room left over for any other kind.
      “{refrain},” {they} yawned, and slept until the window turned gold.
  - ages: any
    scene: { room: bedroom, pose: sleep, mood: sleepy, prop: lantern }
    simple: |
      “{refrain},” {hero} told the dark.
      + The creaks were just the house, getting comfy.
      {they} curled up, safe, and fell asleep.
    rich: |
      The house gave one more creak, and {hero} answered, “{refrain}.”
      It was only cooling off and getting comfortable after a long day.
      + The hum was the fridge, keeping watch over the milk.
      {they} got comfortable too, and soon the whole house was asleep.

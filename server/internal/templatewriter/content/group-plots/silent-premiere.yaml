ages: older
best_ages: { min: 9, max: 14 }
structure: live performance
tones: [funny, brave]
needs: [switch, courage, celebrate]
topics: [movies, film]
title: "The Movie With No Sound"
refrain: Right on cue
feat: saved a movie
join_in: Everyone holds their arms open like a movie clapboard and snaps them shut on “Right on cue.”
departure:
  simple: |
    Then free movie passes took them to {land}.
  rich: |
    Then an envelope turned up, with free passes to a film in {land}.
    + The small print said that guests might be asked to help a little.
    {hero} got there with ten minutes to spare, and found a crisis.
pages:
  - length: short
    scene: { place: 1, pose: hold, mood: surprised, companion: worried, prop: box }
    simple: |
      “My film has no sound!” wailed {companion} the {companion.kind}.
      + The seats were full, and it was time.
      {team} made thunder with a tray.
      [funny] {team} took on the burps.
      [else] {team} took on the footsteps.
    rich: |
      The director, {a companion.kind} named {companion}, was lying on the floor.
      “Six years of work,” {companion.they} moaned, “and I never turned on the microphone.”
      + Out front, five hundred {crowd} were already rattling their snacks.
      “We’ll do the sound live,” said {team}, grabbing a tray for thunder.
      [funny] {team} signed up for doors, horses, and all noises of the stomach.
      [else] {team} signed up for doors, horses, and the weather.
      + They hid behind the screen just as the lights went down.
  - length: long
    scene: { place: 1, pose: think, mood: determined, companion: worried, prop: book }
    simple: |
      {team} read the script, fast.
      It had a storm, a duck, and a sad goodbye.
      + The duck was not explained.
      {team} learned to quack in a whisper.
    rich: |
      {team} skimmed the script while the titles rolled.
      It had a storm, a chase, a sad farewell, and a duck.
      + “The duck stands for time,” whispered {companion}, who had crawled in after them.
      {team} found that a wet glove makes a very good duck.
      Soon there was a pile of junk for every sound in the film.
      + All they had to do was make each one at the right moment.
  - length: short
    scene: { place: 2, pose: hold, mood: worried, companion: worried, prop: drum }
    simple: |
      But from backstage, they saw nothing.
      {team} made a door go neigh.
      + The king sat down and went quack.
      [interest] {team} filled in with facts on {interest}.
      [else] {team} made a hug go crash.
    rich: |
      The trouble was that from behind the screen, no one could see the film.
      {team} did a perfect horse, just as the hero opened a door.
      + The king rose to make his great speech, and he quacked.
      [interest] {team} did sounds based on {interest}, which landed on the sad part.
      [else] {team} did a superb crash, which landed on a hug.
      Every sound was first-rate, and every one was in the wrong place.
      + Out in the dark, a seat flipped up as someone left.
  - length: medium
    scene: { place: 2, pose: think, mood: frustrated, companion: worried, prop: bell }
    simple: |
      {team} tried timing it with a watch.
      Now each sound was five seconds late.
      + A vase fell, and they all waited.
      It smashed in the next scene.
    rich: |
      {team} switched to a stopwatch and went by the times in the script.
      That was better, in that the sounds were now all five seconds late.
      + It was like watching a storm from a long way off.
      A vase fell in total silence, and the hero sat down to lunch.
      {team} supplied the smash just as he bit into his sandwich.
      + The whole audience winced and felt their teeth.
  - length: long
    scene: { place: 2, pose: sit, mood: sad, companion: worried }
    simple: |
      “Stop the film,” said {companion}.
      + “I made the last scene for Grandma.”
      {team} asked how long they had.
      The big scene was two minutes off.
    rich: |
      “Let’s just stop it,” said {companion}, “before we get to the ending.
      I made that part for my grandma, and she’s in the third row.”
      + {companion.they} could stand to hear the rest laughed at, but not that.
      {team} put down the tray and asked how long they had.
      It was two minutes, and {team} said that two was plenty.
      + This was not true, but it was the right thing to say.
  - length: medium
    scene: { place: 2, pose: think, mood: surprised, companion: happy }
    simple: |
      {team} saw a flash on the tray.
      It was the film, in the shine!
      + It was tiny, but it was there.
      One lookout could see it all.
    rich: |
      Then {team} noticed something moving on the thunder tray.
      Tilted past the edge of the curtain, it showed the whole screen.
      + The picture was small and bent, and had a bit of gravy on it.
      There was only room for one lookout to see it at a time.
      “Then the rest of us don’t watch the film,” said {team}, “we watch the lookout.”
      + They picked up their junk and turned to face the same way.
  - length: short
    scene: { place: 3, pose: cheer, mood: determined, companion: happy, prop: drum }
    simple: |
      {team} used the tray as a mirror.
      “{refrain},” said {team}, nailing the storm.
      + Each door, hoof, and drip was spot on.
      “{refrain},” they mouthed, as each sound hit.
    rich: |
      {team} used the tray as a mirror and gave signals, arms wide, then snap.
      Lightning flashed, the arms closed, and the thunder hit dead on.
      “{refrain},” whispered {team}, and brought in the rain.
      + Hooves, hinges, and heartbeats all dropped into place, one after another.
      “{refrain},” they all mouthed, scene after scene, as if they shared one brain.
      + Out front, the snacks had stopped rattling.
  - length: long
    scene: { place: 3, pose: breathe, mood: calm, companion: happy }
    simple: |
      Then came the last, sad scene.
      {team} gave the sign for no sound at all.
      + It was the hardest one yet.
      {team} added one soft quack.
    rich: |
      Then came the last scene, where the hero waves from the boat.
      The script called for trumpets, but {team} signaled everyone to wait.
      + A whole crew, armed with pots and pans, held perfectly still.
      The boat got smaller and smaller, in a silence that you could lean on.
      At the very last moment, {team} added one soft, far-off quack.
      + In the third row, somebody’s grandma blew her nose.
  - length: medium
    scene: { place: 3, pose: cheer, mood: happy, companion: happy, prop: trophy }
    simple: |
      The crowd went wild.
      {team} pushed {companion} out to bow.
      + {companion} dragged the whole crew out too.
      “Do the horse door!” yelled the fans.
    rich: |
      The lights came up, and the applause nearly took the roof off.
      {team} had to push {companion} out front to take a bow.
      + {companion.they} came straight back and dragged the whole crew out too.
      One critic said that the neighing door had changed her life.
      {team} told her that it had been planned that way from the start.
      + She wrote that down and drew two lines under it.
  - length: long
    scene: { place: 3, pose: think, mood: surprised, companion: happy, prop: star }
    simple: |
      “I made a part two,” said {companion}.
      “Does it have sound?” asked {team}.
      + “It has great sound,” said {companion}.
      “But I left the lens cap on.”
    rich: |
      “You must all come back for the sequel,” said {companion}.
      {team} asked if the microphone had been on for that one.
      + “The whole time,” said {companion}, “and it sounds wonderful.”
      {team} asked what the catch was, and there was a pause.
      “How are you at shadow puppets?” said {companion}, holding up a lens cap.
      + They said that they would have to check their calendar.
return:
  simple: |
    They came back with the prize for Best Sound.
  rich: |
    The film won just one award that year, and it was for Best Sound.
    + The trophy was smaller than the tray, and much less useful.
    {hero} rode back in a silent limo, and did the engine themselves.

ages: any
best_ages: { min: 2, max: 9 }
structure: cumulative pull
tones: [funny, brave]
needs: [together, switch]
topics: [sun]
title: "The Sun That Got Stuck"
refrain: All together now
feat: pulled the sun free
join_in: Everyone grabs a pretend rope, leans back, and calls “All together now!”
departure:
  simple: |
    Then news came: the sun was stuck!
    Off they went to {land}.
  rich: |
    Just then, a call came in from {land}, where the sun was stuck.
    + It had come up halfway, squeaked, and refused to go an inch more.
    {hero} set off at once, since a thing like that can’t wait.
pages:
  - length: short
    scene: { place: 1, pose: hold, mood: determined, companion: worried, prop: rope }
    simple: |
      {companion} the {companion.kind} brought a rope.
      + “No sun, no lunch,” {companion.they} said.
      {team} threw it around the sun.
      [short interest] {team} cheered the sun up with tales of {interest}.
      [funny] {team} tied a big, floppy bow.
      [else] {team} tied a good, tight knot.
    rich: |
      At {place1}, {a companion.kind} named {companion} was waiting with a rope.
      “It has been six in the morning since Tuesday,” {companion.they} said.
      + “We have had nineteen breakfasts, and I can’t face one more.”
      {team} swung the rope and looped the sun on the first throw.
      [funny] {team} tied it with a big bow, to make it look nice.
      [else] {team} tied a knot that would have held a ship.
      + The sun looked a bit pink, as if it hated to be any trouble.
  - length: long
    scene: { place: 1, pose: wave, mood: happy, companion: worried }
    simple: |
      First, {team} tried saying please.
      {team} crowed, “Cock-a-doodle-doo!”
      + It was a very fine crow.
      The sun tried, but it just went squeak.
    rich: |
      It seemed rude to just yank, so {team} tried saying please.
      {team} crowed like a rooster, which is how it’s done on farms.
      + It was such a good crow that someone came out to look for eggs.
      The sun took a deep breath and strained until it glowed.
      There was a small squeak, like a wet shoe, and that was all.
      + “It did that on Wednesday, too,” said {companion} with a sigh.
  - length: short
    scene: { place: 2, pose: hold, mood: frustrated, companion: worried, prop: rope }
    simple: |
      {team} gave a quick tug.
      Next, {team} gave a slow tug.
      + Tug here, tug there, tug, tug, tug.
      But one tug at a time did nothing.
    rich: |
      {team} took the front of the rope and gave it three quick tugs.
      When that was done, {team} leaned back for one long haul.
      + Each pull was a good one, and each came right after the last.
      The sun jiggled like a loose tooth, but it stayed where it was.
      All over {land}, people sighed and got out the toast again.
      + Somewhere an alarm clock rang, as it had been doing for days.
  - length: medium
    scene: { place: 2, pose: hold, mood: surprised, companion: worried, prop: rope }
    simple: |
      {team} ran the rope back to {companion}.
      {team} called in ten {crowd} to help.
      + They all pulled when they felt like it.
      Twang, they fell down in a heap!
    rich: |
      “We need more muscle,” said {team}, and passed the end to {companion}.
      {team} signed up ten {crowd}, who came in their pajamas.
      + The smallest one had no room on the rope, and held on to a friend.
      Now some were heaving, some were resting, and one was telling a joke.
      The rope went twang, and the whole line sat down hard.
      + It was the first thing all day that they had done at the same time.
  - length: long
    scene: { place: 2, pose: sit, mood: sad, companion: sleepy, prop: apple }
    simple: |
      “I will miss lunch,” sighed {companion}.
      + “It was my best time of day.”
      {team} shared out some {food}.
      {team} kept hold of the rope.
    rich: |
      “I will miss the afternoon,” said {companion}, lying flat on the ground.
      + “I never did much with it, but I liked to know it was there.”
      {team} handed out {food} and called it a snack, not breakfast.
      That helped a little, though no one had much to say.
      {team} kept one hand on the rope the whole time.
      + It hummed a bit, as though the far end had not given up.
  - length: medium
    scene: { place: 2, pose: think, mood: surprised, companion: happy }
    simple: |
      Then they all sighed at the same time.
      + Whoosh went that one big breath.
      {team} saw the rope jump.
      “We have to pull as one!” they cried.
    rich: |
      Then, by pure chance, the whole line sighed and slumped back at once.
      + It was not even a pull, just a lot of tired people leaning.
      Far away, the sun slid up by the width of a finger.
      {team} saw it move and pointed, too excited to speak.
      “It’s not how hard we pull,” said {team}, “it’s when!”
      + One by one, the hands came back to the rope.
  - length: short
    scene: { place: 1, pose: hold, mood: determined, companion: happy, prop: rope }
    simple: |
      [short] “Let’s all pull at once,” said {team}.
      [interest] {team} made a pulling song about {interest}.
      [else] {team} made up a pulling song.
      “{refrain},” sang {team}, pulling.
      + Creak went the rope, and creak went the sun.
      “{refrain},” they all sang, and POP went the sun!
    rich: |
      [interest] {team} made up a chant about {interest}, with one big beat to pull on.
      [else] {team} made up a chant, with one big beat to pull on.
      “{refrain},” called {team}, and every arm pulled at once.
      + The rope creaked, the ground creaked, and the edge of the sky creaked too.
      “{refrain},” they all roared, and they leaned back as far as they could.
      With a pop like the world’s biggest cork, the sun came free.
      + Warm gold light poured over {land} and into every corner.
  - length: long
    scene: { place: 1, pose: think, mood: surprised, companion: worried, prop: star }
    simple: |
      Oops, the sun flew much too far!
      + It zoomed past lunch and on to bedtime.
      {team} caught the end of the rope.
      “{refrain},” they said, and eased it back.
    rich: |
      In fact, it came so free that it shot clean across the sky.
      Lunch went by in a second, and the first star came out.
      + {companion}, who had only just sat down to eat, was handed a toothbrush.
      {team} caught the last inch of the rope as it whipped past.
      “{refrain},” they all said, very gently, and towed it back to noon.
      + The star went back in, muttering that no one told it anything.
  - length: long
    scene: { place: 1, pose: hold, mood: happy, companion: happy, prop: paintbrush }
    simple: |
      What had the sun been stuck on?
      {team} found a big blob of jam.
      + “That may be mine,” said {companion}.
      {team} scrubbed the sky clean.
    rich: |
      {team} went to see what the sun had been stuck on.
      There, on the very edge of the sky, was a blob of jam.
      + It was about the size of the blob that {companion} liked on toast.
      “I do eat there sometimes,” said {companion}, “because of the view.”
      {team} scrubbed the spot and put up a small sign about plates.
      + The sun tried it out, and slid by without a squeak.
  - length: medium
    scene: { place: 1, pose: cheer, mood: happy, companion: happy, prop: basket }
    simple: |
      At last, it was time for lunch!
      {team} spread out a picnic.
      + The sun warmed each and every back.
      “Thank you,” said the sun, and shone.
    rich: |
      For the first time in days, the clocks of {land} struck twelve.
      {team} spread out a picnic in the best patch of light.
      + {team} wound up the rope and hung it where it could be found.
      “What would you like first?” asked {companion}, opening the basket.
      “Anything but toast,” said every {local} in the place.
      + Overhead, the sun took its time and enjoyed the whole trip.
return:
  simple: |
    [night] The sun could set at last, so they went back.
    [else] The sun was free, and they slid back on a beam.
  rich: |
    [night] The sun hurried off to set, and let down one last, red beam.
    [else] By way of thanks, the sun let down one long, warm beam.
    + It was as smooth as a slide, with room for the whole group.
    {hero} slid all the way back and landed at the very same time.

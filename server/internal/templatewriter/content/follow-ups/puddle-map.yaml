ages: young
title: "{hero}’s Map of the Big Puddle"
before_skill:
  - length: short
    scene: { pose: hold, mood: worried, prop: map }
    simple: |
      {premise}
      {hero} drew the {feeling} as a puddle.
      A dot at the edge was {hero}.
      + The puddle filled the whole map.
    rich: |
      {premise}
      {hero} liked maps, so {they} drew a map of how that felt.
      At the bottom {they} put a small dot, which was {them}.
      In front of the dot {they} drew a puddle of {feeling}.
      + {they} meant to make it small, but the crayon kept on going and going.
      By the time it was the right size, it took up most of the page.
  - length: medium
    scene: { pose: think, mood: sad, prop: crayons }
    simple: |
      On the far side, {hero} drew dry grass.
      [interest] Over there, {they} could enjoy {interest}.
      [else] Over there, {they} could just play.
      It looked a long way off.
      + It was one inch wide.
    rich: |
      At the very top there was room for one thin strip of grass.
      [interest] That was where {hero} would feel like {themself} again, and could think about {interest}.
      [else] That was where {hero} would feel like {themself} again, and could just play.
      {they} gave it one tree and one bench.
      + It was the kind of bench where you could swing your legs and eat a plum.
      From down where the dot was, you could hardly see the bench at all.
      + The dot had no boat, no boots and, being a dot, no arms.
  - length: long
    scene: { pose: sit, mood: worried, prop: map }
    simple: |
      {hero} put a sign in the deep part.
      It said, “{thought}.”
      The dot did not like that sign.
      + It backed up a bit.
    rich: |
      Good maps show where the deep parts are, so {hero} added a sign.
      It stuck up out of the water and said, “{thought}.”
      {they} drew some weeds around it, and a fish with a frown.
      + The fish came out a good deal bigger than {they} had planned.
      The dot took one look and moved back to the edge of the page.
      + It was not a very brave dot just then, and no one could blame it.
  - length: medium
    scene: { pose: hold, mood: frustrated, prop: map }
    simple: |
      {hero} drew a road to go around.
      {they} taped on one more page.
      But the puddle went there too.
      + Soon {they} ran out of tape.
    rich: |
      The smart thing, {hero} thought, would be to go around.
      {they} taped a new page to the side and drew a road on it.
      + It was a nice road, with a dotted line down the middle.
      But to be a true map, it had to have the puddle on that page too.
      Three pages later, the road had still not found a way past.
      + The map hung down to the ground, and there was no more tape.
  - length: short
    scene: { pose: sit, mood: sad, prop: map }
    simple: |
      {hero} made the dot jump across.
      Splash, it fell short.
      “That looks deep,” said {adult.with_role}.
      + {hero} could only nod.
    rich: |
      {hero} tried to get the dot across in one giant jump.
      {they} pressed so hard that the crayon snapped halfway over.
      Now the dot was in the middle, with a hole torn next to it.
      {they} felt the {feeling} slosh right up to {their} own chin.
      + It was only paper, but it did not feel like only paper at all.
      “That looks deep,” said {adult.with_role}, and came a little closer.
after_skill:
  - length: short
    scene: { pose: hold, mood: determined, prop: crayons }
    simple: |
      {hero} drew a stone for the dot to step on.
      “This is where I {step}.”
      {they} drew {adult} coming, too.
      + “I’d be glad to come,” said {adult}.
    rich: |
      {hero} looked at the map again and picked up the gray crayon.
      {they} drew one flat stone, so close that even a dot could reach it.
      “The puddle is about {trouble}, and this stone is where I {step},” {they} said.
      Next to the small dot, {they} drew a tall one.
      + It had very long boots on, the kind that go up past the knee.
      “If that’s me, I’d be glad to come along,” said {adult}.
  - length: medium
    scene: { pose: think, mood: calm, prop: map }
    simple: |
      “I don’t know the next stone,” said {hero}.
      “We’ll see it from this one,” said {adult}.
      So {hero} left that part blank.
      + Real maps have blank parts, too.
    rich: |
      “But one stone won’t get me all the way,” said {hero}.
      “I don’t know where the other ones are.”
      + The blue went on and on, without so much as a ripple to stand on.
      “We may be able to see the next one from there,” said {adult}.
      So {hero} left the rest blank, the way real explorers do.
      + {they} put a small question mark on it, to show that someone was coming.
  - length: long
    scene: { pose: hold, mood: calm, prop: map }
    simple: |
      {hero} looked at the splash spot.
      {they} drew a duck there.
      Even a deep puddle can have a duck.
      + The duck seemed to like it.
    rich: |
      {adult} found a sticker, and {hero} used it to patch the hole.
      It was a yellow one, so {they} gave it a beak and made it a duck.
      + {they} drew three small rings around it, to show that it was swimming.
      The puddle was just as wide as it had been before.
      But it was hard to feel quite so lost in a place with a duck in it.
      + Even the frowning fish came over to see what was going on.
  - length: short
    scene: { pose: cheer, mood: calm, prop: map }
    simple: |
      {outcome}
      {hero} moved the dot to the stone.
      From there, {they} could see the next stone.
      + {they} got out the gray crayon.
    rich: |
      {outcome}
      As soon as {they} could, {hero} got out the map and moved both dots.
      There they stood on the first stone, damp but right side up.
      The far side was still a good way off.
      + Yet it looked different from out here than it had from the middle of the water.
      {they} held the page up close, and then {they} reached for the gray crayon.
  - length: long
    scene: { room: bedroom, pose: stand, mood: happy, prop: map }
    simple: |
      {hero} hung the map by {their} bed.
      Some days the dot went on, and some days not.
      Soon there were four stones.
      + One was just for resting.
    rich: |
      {hero} hung the map by {their} bed, where {they} could reach it.
      + {they} tied the gray crayon next to it on a bit of string.
      On some days the dot went ahead, and on some it slipped back one.
      The tall dot always went the same way.
      By the end of the month there were four stones, all in a crooked line.
      + The third was extra wide, because that one was just for having a rest.
report:
  summaries:
    - "In today’s made-up story about {trouble}, {hero} drew the {feeling} as a huge puddle on a map. One big jump did not work, so {hero} drew a single stepping stone and an adult to come along."
    - "We read a made-up story about {trouble}, in which {hero} made a map of the problem and found one step that was close enough to reach, with a trusted adult alongside."
  questions:
    - "Why did one stone work better than one big jump?"
    - "If you drew a map of something hard, who would your tall dot be?"

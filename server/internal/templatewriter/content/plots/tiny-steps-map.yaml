ages: older
best_ages: { min: 9, max: 14 }
gentle: true
structure: unreliable map
tones: [brave, curious]
needs: [celebrate, courage]
topics: [maps, treasure hunts, growing up]
title: "{hero} and the Map That Was All Wrong"
refrain: Look how far I’ve come
feat: found buried treasure
departure:
  simple: |
    Then a dotted line crept by.
    It led {party} to {land}.
  rich: |
    Then a dotted line appeared on the floor, one dash at a time.
    + It went twice around a chair, apparently just for fun.
    Nobody can ignore a dotted line, and this one ended in {land}.
pages:
  - length: short
    scene: { place: 1, pose: hold, mood: determined, companion: worried, prop: map }
    simple: |
      {companion} the {companion.kind} showed {hero} a treasure map.
      “It was with my old crayons.”
      It said, “100 steps, over Mount Huge.”
      + {companion} did not feel brave enough to go alone.
    rich: |
      There {hero} met {companion}, {a companion.kind} who had packed for every possible disaster.
      “I found a treasure map under my bed,” {companion.they} said.
      “But I’m not the brave type, and I never will be.”
      It said to go one hundred steps, cross Mount Huge, and dig.
      It was done in crayon, and some letters faced the wrong way.
      + Whoever made it had clearly been fearless, and also a bit sticky.
      [brave] {hero} liked the sound of Mount Huge and said they would start right now.
      [else] {hero} offered to come along, if only to help with the bags.
  - length: medium
    scene: { place: 1, pose: walk, mood: calm, companion: worried, prop: backpack }
    simple: |
      {hero} asked what {companion} had packed.
      “Mostly spare bags,” said {companion}.
      [team] {partners} took one each.
      [else]
      + It was not a great start.
    rich: |
      Before they left, {hero} asked what was in all the luggage.
      “Ropes, soup, a spare map case, and a speech in case I’m rescued,” said {companion}.
      [team] {partners} talked {companion.them} down from nine bags to four.
      [else]
      Soon {companion} stopped to count the bags, using a small bump as a table.
      “I’ve never climbed anything in my life,” {companion.they} said.
      + It was a round, worn little bump, with a faded flag the size of a stamp.
      + Nobody gave it a second look, as they were watching out for a mountain.
  - length: long
    scene: { place: 2, pose: think, mood: surprised, companion: worried, prop: map }
    simple: |
      The map warned of a cave.
      {hero} found just {a container} on its side.
      [team] {partners} could not fit a head in.
      [else]
      + “I used to hate small dark spots,” said {companion}.
    rich: |
      Next, the map warned of the Cave of No Return, with three lines under it.
      {hero} kept a sharp lookout, and {companion} kept both eyes shut.
      [team] {partners} scouted ahead, but found only an old {container} lying on its side.
      [else] They passed nothing but an old {container} lying on its side.
      “I got stuck in one of those as a baby,” said {companion}.
      “I howled for an hour.”
      + There was no sign of a cave anywhere.
      + It is strangely tiring to be ready for something that keeps not turning up.
  - length: long
    scene: { place: 2, pose: stand, mood: calm, companion: happy, prop: map }
    simple: |
      The map showed a Giant in a hat.
      {hero} met just an old {local} in one.
      “My, how you’ve grown,” she told {companion}.
      + She had never seen a giant.
    rich: |
      The last danger was the Giant, who was drawn in a spotted hat.
      {hero} asked an old {local} whether she had seen one around.
      “No, dear, and I’ve lived here for years,” she said.
      She pushed back her spotted hat and peered upward.
      “Is that little {companion}, who used to hide whenever I waved?”
      [team] {partners} looked from her hat to the map, and back again.
      [else]
      + {companion} bent a long way down to say hello, and asked after her knees.
      + They went on, feeling lucky to have missed the Giant.
  - length: short
    scene: { place: 3, pose: sit, mood: frustrated, companion: worried, prop: map }
    simple: |
      {hero} counted out 100 big steps.
      [food] They stopped for {favorite}, but saw no peak.
      [color] They saw {favorite} flowers, but no peak.
      [favorite] {hero} saw a cloud like {favorite}, but no peak.
      [else] {helper} dug, but found no prize and no peak.
      + “I’m no good at this,” said {companion}.
      [funny] “It moved,” guessed {companion}.
      [else] Was the map wrong?
    rich: |
      {hero} measured out one hundred good, long steps.
      That took them to {place3}, without so much as a hill.
      [team] {partners} dug a large hole, which was empty all the way down.
      [friend] {their} friend {friend} had followed the dots too, and helped dig an empty hole.
      [else] They dug a large hole anyway, and it was empty all the way down.
      “I can’t even find a mountain,” said {companion}.
      “I really am getting nowhere in life.”
      + {companion.they} began looking through the bags for the rescue speech.
      @echo
  - length: medium
    scene: { place: 3, pose: think, mood: determined, companion: worried, prop: map }
    simple: |
      {hero} studied the drawings.
      They showed things from down low.
      [team] {partners} lay flat to check.
      [else] The table had a bottom, but no top.
    rich: |
      {hero} stopped asking where the map led and started asking who had drawn it.
      There was a picnic table in one corner, but it was shown from underneath.
      The doors had no handles, or none that the artist had been able to see.
      [team] {partners} got down low to check, and from there it all looked right.
      [friend] {friend} got down low to check, and from there it all looked right.
      [else] It was a good drawing, made from very near the ground.
      + “Perhaps the explorer was crawling, from thirst,” said {companion}.
      + {hero} said that was one way to look at it.
  - length: short
    scene: { place: 1, pose: cheer, mood: happy, companion: happy, prop: box }
    simple: |
      [interest] {hero}’s first book on {interest} once seemed huge, too.
      [else] Then {hero} thought about those crayons.
      “You drew this when your steps were tiny!”
      Mount Huge was a bump, hiding the prize!
      + “I must have grown,” said {companion}.
    rich: |
      [interest] {hero}’s first book on {interest} had once seemed huge, and now looked tiny.
      [else] {hero} thought about who uses crayon, and who keeps things under that bed.
      “The map’s not wrong, {companion}, because you drew it when you were little.”
      They began again with baby steps, and soon met a low bump.
      “That’s Mount Huge?” said {companion}, looking down at it.
      + “But it took me a whole summer to get up that.”
      At one hundred, they dug up {a treasure} and a note.
      It said, “For when I am big and brave.”
  - length: medium
    scene: { place: 1, pose: sit, mood: calm, companion: happy, prop: letter }
    simple: |
      “But I don’t feel brave,” {companion} told {hero}.
      “You just keep picking bigger hills,” said {hero}.
      [team] {partners} had to agree.
      [else]
      + {companion} had not thought of that.
    rich: |
      “I’d better put it back,” said {companion}, “since I’m still scared all the time.”
      “Of this bump?” asked {hero}, and {companion} said no, of course not.
      “Then you’re scared of new things, because you’ve used up the old ones.”
      [team] {partners} asked for a list of the old ones, and it took ten minutes.
      [else] They made a list of the old ones, and it took ten minutes.
      + It included baths, the letter Q, and a certain brown coat.
      + {companion} looked at it for a while, and kept the {treasure}.
  - length: long
    scene: { place: 2, pose: hold, mood: happy, companion: happy, prop: crayons }
    simple: |
      {hero} helped {companion} draw a new map.
      It showed what felt huge now.
      [team] {partners} each added one.
      [else]
      + They hid it under the same bed.
    rich: |
      That afternoon, {hero} helped to draw a new map of everything that seemed huge now.
      {companion} put in the Swamp of Talking to New People.
      Next to it went the Cliffs of Next Year.
      [team] {partners} added a volcano, and would not say what it stood for.
      [else] {hero} added a small volcano of {their} own, and did not label it.
      They rolled it up and pushed it far under the bed.
      + “One day I’ll dig that out and think it’s all wrong,” said {companion}.
      + It was the most hopeful thing {companion.they} had said all day.
  - length: long
    scene: { place: 1, pose: sit, mood: happy, companion: happy, prop: cake }
    simple: |
      They had lunch on Mount Huge.
      {hero} could just fit the plate on top.
      [team] {partners} gave a cheer for the view.
      [else]
      + You could see for inches.
    rich: |
      A great climb calls for a feast.
      They held one right on top of Mount Huge.
      There was only room up there for the plate, so everyone sat around it.
      {hero} raised a cup to the explorer who had first reached the peak.
      “Small, sticky and scared stiff,” said {companion}, “and went up anyway.”
      [team] {partners} gave three cheers, which echoed off nothing.
      [else]
      + The soup from the luggage came in useful after all.
      + So, with a few changes, did the speech.
return:
  simple: |
    “I’ve come far,” said {companion}, waving {hero} back.
  rich: |
    [color] {hero} thought of {their} own first maps, all done in {favorite} crayon.
    [toy] {hero} remembered when {favorite} had seemed enormous too.
    [favorite] {hero} thought of {their} own first drawing of {favorite}, all in wobbly crayon.
    [else] {hero} thought of a few old mountains of {their} own, such as the alphabet.
    + All that seemed a very long time ago now.
    “{refrain},” {they} said, and followed the dotted line back.
bedtime:
  scene: { room: bedroom, pose: sleep, mood: sleepy, prop: map }
  simple: |
    {hero} lay in bed, which once had seemed huge.
    + [the-dark] The dark might be a small bump one day, too.
    [else] The X on this map was the pillow.
    [the-dark] Ten tiny breaths got {them} through the dark.
    [else] Ten tiny breaths later, {they} found sleep.
  rich: |
    {hero} lay down in a bed that had once seemed as wide as a field.
    [the-dark] One day the dark would be a low bump too, and it had shrunk already.
    [else] Sleep was marked on the map at about one hundred breaths from here.
    + {they} took small, slow breaths, the size of baby steps.
    At around the thirtieth breath, {they} struck sleep, and stayed until morning.

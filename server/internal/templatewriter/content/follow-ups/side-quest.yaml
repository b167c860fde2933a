ages: older
title: "{hero} and the Level With No Skip Button"
before_skill:
  - length: short
    scene: { pose: hold, mood: worried, prop: book }
    simple: |
      {premise}
      {hero} drew how that felt, like a game level.
      The {feeling} was thick fog.
      + It hid the only road in {land}.
    rich: |
      {premise}
      {hero} liked to design games, so {they} drew how it felt as a level.
      {they} set it in {land}, with {a companion.kind} named {companion} as the guide.
      The {feeling} went in as a thick fog that lay across the only road.
      + It slowed the player down by half and made every sign hard to read.
      Then {they} shut {their} eyes and gave it a test run.
  - length: medium
    scene: { place: 2, pose: walk, mood: frustrated, companion: worried }
    simple: |
      {hero} did all the side quests first.
      [interest] {they} built a bonus room about {interest}.
      [else] {they} picked up ninety {things}.
      “Main quest?” asked {companion}, the {companion.kind} guide.
      + “Later,” {they} said.
    rich: |
      Like any good player, {hero} did all of the side quests first.
      {they} went to {place2} and picked up ninety {things}.
      + These were not good for anything, but they made a nice sound going in.
      [interest] {they} built a whole bonus room about {interest}, and stayed in it for ages.
      [else] {they} built a whole bonus room full of hats, and tried on each one.
      “The main quest is still open,” said {companion}.
      + “I know that,” said {hero}, and went to look for ten more {things}.
  - length: long
    scene: { place: 3, pose: stand, mood: worried, companion: worried }
    simple: |
      A tip popped up for {hero}.
      “{thought},” it blinked.
      “That’s not one of mine,” said {companion}.
      + “The fog writes those.”
    rich: |
      Near {place3}, a hint box popped up in front of {hero}.
      It looked just like the real ones, and it said, “{thought}.”
      “Is that true?” {they} asked.
      “That’s not one of mine,” said {companion}, peering at it.
      “The fog makes those, and it’s very good at the font.”
      + {hero} wondered how many of them {they} had already believed.
  - length: medium
    scene: { place: 1, pose: hold, mood: frustrated, companion: worried }
    simple: |
      {hero} put on all the best armor.
      Now {they} could not feel a thing.
      {they} could not move, either.
      + {companion} had to pry it off.
    rich: |
      Next {hero} gave the player the thickest armor in the game.
      + It had spikes on the shoulders and no holes for the ears.
      Nothing could get through it, not fog or rain or a kind word.
      It also weighed so much that the player could not move an inch.
      “Are you winning in there?” called {companion} through the helmet.
      + It took {a stick} and a lot of tugging to get the thing off again.
  - length: short
    scene: { place: 1, pose: stand, mood: frustrated, companion: worried }
    simple: |
      {hero} charged in alone and got lost.
      {they} quit the game.
      “Need anything?” asked {adult.with_role}.
      + The real {feeling} was still there.
    rich: |
      {hero} charged at the fog alone, swinging, but you cannot hit fog.
      Three times {they} got lost and came out at the start.
      {they} could not beat {their} own level.
      {they} slapped {their} notebook shut, and the real {feeling} was waiting.
      + It had much better graphics than the one in the game, and no pause button.
      {adult.with_role} looked over and asked, “Need anything?”
after_skill:
  - length: short
    scene: { place: 3, pose: stand, mood: determined, companion: happy }
    simple: |
      Then {hero} saw the bug in the game.
      This level needed two players.
      With {adult}, {they} could {step}.
      + A lamp came on in the fog.
    rich: |
      When {hero} went back to the game, {they} looked at the level like a designer.
      The fog was not a boss, just weather to move through.
      The real bug was that it had one player and needed two.
      {they} wrote in {adult}, and cut the quest down to one line.
      + The old quest had been “Fix everything,” which no tester could have passed.
      “New goal: {step},” read {companion}, and a lamp came on in the fog.
  - length: medium
    scene: { pose: hold, mood: calm, prop: map }
    simple: |
      {hero} showed the map to {adult}.
      “It’s really about {trouble}.”
      “Then I’m in,” said {adult}.
      + “Show me the controls.”
    rich: |
      That left the small matter of telling player two.
      {hero} showed the map to {adult} and explained what the fog really was.
      + It was easier with a drawing between them to point at.
      “I’m not much good at games,” said {adult}.
      “But I have been through some fog, and I won’t wander off.”
      + {hero} said that those were pretty much the only controls.
  - length: long
    scene: { place: 2, pose: think, mood: calm, companion: happy }
    simple: |
      {hero} put in one more thing.
      It was a save point.
      A bad day would not wipe it all out.
      + {companion} tested it twice.
    rich: |
      Before going on, {hero} made one last change and put in a save point.
      + {they} had played games without one, and had not forgiven them.
      It sat by {place2} and gave off a soft green glow.
      “What does it do?” asked {companion}.
      “It means that if I have a bad day, I don’t lose what I did before.”
      + {companion} had a good look at it, and asked if there could be several.
  - length: short
    scene: { pose: stand, mood: calm, prop: book }
    simple: |
      {hero}’s player two said yes.
      {outcome}
      The fog thinned a bit.
      + Progress was saved.
    rich: |
      The real level had no music, but {hero} did have a player two.
      {outcome}
      No coins fell from the sky, and the {feeling} did not vanish in a puff.
      Still, when {they} opened the notebook, {they} could see one more bend of the road.
      + It had been there all along, under the part that {they} had shaded gray.
      {they} drew {companion} there, waving, and wrote “Progress saved.”
  - length: long
    scene: { room: bedroom, pose: sit, mood: happy, prop: book }
    simple: |
      {hero} wrote a tip for the next player.
      “This part is hard for all of us.”
      “Bring a friend.”
      + It was the one true tip in the fog.
    rich: |
      Some day, {hero} thought, another kid might have to play this level.
      + That kid might think, as {they} had, that everyone else found it easy.
      So {they} drew a small wooden sign right where the fog began.
      It said, “You are not bad at this, it’s just a hard part.”
      Under that, {they} added an arrow that pointed to the second controller.
      + Then {they} left all of {their} {things} in a pile there, for whoever came next.
report:
  summaries:
    - "In today’s made-up story, {hero} drew a game level about {trouble}, with the {feeling} as fog. Charging in alone failed, so {hero} added a trusted adult as player two and set one small goal."
    - "We read a made-up story in which {hero} designed a game about {trouble} and found that the level needed two players. With an adult as player two, one small step was within reach."
  questions:
    - "What was wrong with the level the first time {hero} built it?"
    - "Who would you pick as your player two for something hard?"

ages: any
pages:
  before:
    scene: { room: kitchen, pose: hold, mood: calm, prop: letter }
    simple: |
      {hero} had folded a paper boat.
      [interest] On its side, {they} wrote about {interest}.
      [else] On its side, {they} drew a star.
      It stayed on a shelf, safe and dry.
      + What if it sank?
    rich: |
      Mr. Bix, who sold newspapers on the corner, had taught {hero} to fold a boat.
      It took eleven tries, and the last one was perfect.
      [interest] {they} covered its sides with tiny drawings inspired by {interest}.
      [else] {they} drew a row of tiny round windows down each side.
      + Whenever it rained, Mr. Bix asked how it had sailed.
      But it was only paper, so {they} kept it on a high, dry shelf.
      + As long as it stayed there, nobody could say that it didn’t float.
  talk:
    scene: { pose: sit, mood: worried }
    simple: |
      “Are you okay?” asked {adult}.
      “I feel like a boat in big waves,” said {hero}.
      “Then I’ll stay close.”
      + {hero} held on to that.
    rich: |
      {adult} caught sight of {hero} and came straight over.
      “If this were water, would it be up to your ankles or your chin?”
      “Chin,” said {hero}, who felt as thin as wet paper.
      + It was a strange question, but it was one that {they} could answer.
      “Thank you for telling me, because that’s deep,” said {adult}.
      + {hero} had been afraid of hearing that it was only a puddle.
      “I’m staying in reach, so take the time you need.”
  after:
    scene: { room: playground, pose: stand, mood: calm, prop: umbrella }
    simple: |
      {hero} told the story to Mr. Bix, a neighbor.
      “Rough water,” he said.
      “And here you are, still afloat.”
      + {hero} got a fresh sheet of paper.
    rich: |
      The next time {hero} passed the corner, Mr. Bix asked for the news.
      So {hero} gave him the real news, about {trouble}.
      + He let a customer wait while he heard the end.
      “That’s rough water, and here you are, right side up,” he said.
      “It’s the folds that make paper strong, you know.”
      + He stood a creased sheet on its edge and balanced a coin on it.
  close:
    scene: { room: playground, pose: cheer, mood: happy, prop: umbrella }
    simple: |
      After a big rain, {hero} took the boat out.
      It tipped and wobbled and got wet.
      Then it sailed across the whole puddle.
      + {they} met it on the far side.
    rich: |
      After the next big rain, {hero} got the boat down from its shelf.
      {they} set it on the widest puddle on the street and let go.
      It leaned, took in some water and swung all the way around.
      + The ink ran a little, and it would never be perfect again.
      Then it found its balance, and a bit of wind.
      + It looked much more like a boat than it ever had indoors.
      {hero} went around to meet it on the other side.

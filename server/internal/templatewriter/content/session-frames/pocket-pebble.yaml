ages: any
pages:
  before:
    scene: { room: playground, pose: hold, mood: calm }
    simple: |
      {hero} kept a rough stone in one pocket.
      [interest] It had heard all about {interest}.
      [else] It went everywhere {they} went.
      It had one sharp corner.
      + {their} thumb always found it.
    rich: |
      {hero} kept a plain gray stone in one pocket, and took it everywhere.
      [interest] It had heard more about {interest} than any other stone on earth.
      [else] It had been through the wash twice and did not seem to mind.
      Mr. Dunn, the crossing guard, said that it must have broken off something big.
      + He had a whole shelf of rocks at home, so he would know.
      One corner was still sharp from the break.
      + It had already worn a small hole in the lining.
      {hero}’s thumb went to that corner whenever {they} had something to think about.
  talk:
    scene: { pose: hold, mood: worried }
    simple: |
      {hero} held the stone tight.
      “Hard day?” asked {adult}, and {they} nodded.
      “I’ll be right here.”
      + {their} hand let go a little.
    rich: |
      {hero}’s hand had gone into {their} pocket and closed around the stone.
      {adult} came closer and spoke softly.
      “It looks like you’re holding on to something pretty hard.”
      “Two things,” said {hero}, “and only one is a rock.”
      + {adult} did not laugh, or ask to see either of them.
      + It was a relief to have said even that much.
      “Then I’ll be nearby, in case the other one gets heavy.”
  after:
    scene: { room: playground, pose: stand, mood: calm }
    simple: |
      {hero} talked to Mr. Dunn, the crossing guard.
      He listened to the whole thing.
      “That was a hard street to cross,” he said.
      + Then he stopped the cars for {hero}.
    rich: |
      The next time {hero} reached the crossing, the light had just turned red.
      That left time to tell Mr. Dunn about {trouble}.
      + It took longer than one light, so they let a green go by.
      “And what did you do then?” he asked, and {hero} told that part too.
      + He nodded slowly, with his sign tucked under his arm.
      Then Mr. Dunn walked out and held up two whole lanes of cars, just for {hero}.
  close:
    scene: { room: playground, pose: hold, mood: happy }
    simple: |
      One day, {hero} took out the stone.
      The sharp corner had worn smooth.
      {their} own thumb had done that.
      + Back in the pocket it went.
    rich: |
      One day {hero}’s thumb went looking for the sharp corner and could not find it.
      {they} took out the stone and turned it over in the light.
      The corner was still there, but its edge had worn smooth.
      + It had happened so gradually that {they} could not have said which day.
      The stone weighed just what it always had, and it was easier to hold.
      + There was even a faint shine, right where a thumb would go.
      {they} dropped it back in {their} pocket and went on.

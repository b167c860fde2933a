ages: older
best_ages: { min: 9, max: 14 }
structure: mistaken identity
tones: [funny, brave]
needs: [together, courage]
topics: [experts, pretending, asking for help]
title: "{hero} and the Wrong Professor"
refrain: I can always ask
feat: fixed a town’s stuck gate
departure:
  simple: |
    Then a red carpet rolled up.
    It swept {party} to {land}.
  rich: |
    Then a red carpet unrolled and stopped politely in front of {hero}.
    + It had the air of a carpet that would not take no for an answer.
    [team] It scooped up the whole team and reeled them in to {land}.
    [else] It scooped {them} up and reeled {them} in to {land}.
pages:
  - length: short
    scene: { place: 1, pose: stand, mood: surprised, companion: happy, prop: hat }
    simple: |
      “Professor, fix our stuck gate!” cried {companion} the {companion.kind}.
      {hero} was too shy to say, “Wrong kid.”
      Three {crowd} tried to speak, but got shushed.
      + No one must bother the expert.
    rich: |
      “The Professor is here!” cried the mayor, {a companion.kind} named {companion}.
      {companion.they} had never let anyone finish a sentence.
      “Actually,” began {hero}, and was given a sash and a round of applause.
      The town gate was stuck, and only a genius could open it.
      Three {crowd} tried to speak, but were told not to bother the expert.
      + There is a right moment to say that you are someone else, and it went by very fast.
      [funny] By then there was a statue, so it seemed rude to bring it up.
      [else] Everyone looked so hopeful that {hero} just nodded.
  - length: medium
    scene: { place: 2, pose: sit, mood: worried, companion: happy, prop: cake }
    simple: |
      At lunch, {hero} said, “Please pass the salt.”
      “So wise!” said {companion}, and wrote it down.
      [team] {partners} tried hard not to laugh.
      [else]
      + Soon it was on a flag.
    rich: |
      At the welcome lunch, {hero} tried to say as little as possible.
      This was a mistake, since it made everything {they} did say sound deep.
      “Is there any more water?” {they} asked, and {companion} had it put on a banner.
      [team] {partners} had been taken for famous helpers, and got asked to sign a napkin.
      [else]
      “Is there, indeed?” the guests murmured to each other, shaking their heads.
      + Nobody brought any water.
      + It was lonely, being so admired by people who had not met you.
  - length: long
    scene: { place: 2, pose: stand, mood: worried, companion: happy, prop: key }
    simple: |
      A young {local} tugged at {hero}’s sleeve.
      “I heard a clunk,” she said.
      “Hush, the expert knows that,” said {companion}.
      + The expert had not known that.
    rich: |
      On the tour of {place2}, a young {local} tugged at {hero}’s sash.
      “On the night the gate stuck, I heard something,” she began.
      “The Professor knows what you heard,” said {companion}, steering her away.
      {hero} would have given a lot to hear the end of that sentence.
      [team] {partners} tried to follow her, but got swept into a parade.
      [else]
      + But a genius would not need to ask, so {they} just looked thoughtful.
      + It was starting to make {their} forehead ache.
  - length: long
    scene: { place: 2, pose: think, mood: frustrated, prop: book }
    simple: |
      {hero} snuck off to read up on gates.
      [team] {partners} found the one book there was.
      [else] The town had just one book on them.
      It said, “If stuck, send for the expert.”
      + That was not much help.
    rich: |
      With an hour to go, {hero} slipped off to become an expert in secret.
      [team] {partners} searched the library and came back with its only book on gates.
      [else] The library had one book on gates, and it was as thick as a mattress.
      The first nine hundred pages were about the history of the hinge.
      The last page said, “If stuck, send for the Professor.”
      + The librarian was right there and looked as if she knew all sorts of things.
      + {hero} hid behind the book until she had gone.
  - length: short
    scene: { place: 3, pose: stand, mood: worried, companion: worried, prop: key }
    simple: |
      {hero} faked it, and tapped the gate.
      {helper} said “Hmm” in a smart way.
      [funny] The handle fell off.
      [else] The gate did not budge.
      + @echo
    rich: |
      The whole town came to {place3} to watch.
      {hero} did what an expert might do.
      {they} tapped the gate with {a stick}, said “Hmm,” and tapped it again.
      [team] {partners} backed this up with some long words, a few of them real.
      [friend] The carpet had fetched {their} friend {friend}, who said “Hmm” as well.
      [else] It was a good “Hmm,” and several people wrote it down.
      The gate did not move, except for the handle, which fell off.
      + “Brilliant,” said {companion}, though with a bit less force than before.
      @echo
  - length: medium
    scene: { place: 3, pose: sit, mood: sad, companion: worried }
    simple: |
      “I’m no good as mayor,” {companion} told {hero}.
      “I just talk, so no one can tell.”
      [team] {partners} knew the feeling.
      [else]
      + So that made two fakes.
    rich: |
      {companion} called a short break and took {hero} to one side.
      “It must be nice to know things,” the mayor said quietly.
      “I have no idea what I’m doing.
      I just keep talking until people go home.”
      For once there was a gap, big enough for someone else to speak in.
      [team] {partners} gave {hero} a long look.
      [friend] {friend} gave {hero} a long look.
      [else]
      + So there were two of them, both wearing sashes, both hoping not to be found out.
      + It looked every bit as tiring from the outside.
  - length: short
    scene: { place: 3, pose: cheer, mood: happy, companion: happy, prop: key }
    simple: |
      [interest] {hero} had learned about {interest} by asking.
      [else] {hero} was sick of faking it.
      “I’m no expert, so what did you three see?”
      “There’s {a thing} in the hinge!”
      + They had known for a month.
    rich: |
      [interest] All that {hero} knew about {interest} had begun with not knowing and saying so.
      [else] {hero} noticed that the same three {crowd} were still waiting to speak.
      “I’m not the Professor, and I don’t know,” {they} said.
      “But {refrain}, so what did you three notice?”
      One had heard a clunk, one knew which hinge, and one had lost {a thing}.
      None of it had meant much until it was said in a row.
      + {companion} opened {companion.their} mouth, thought about it, and closed it again.
      {hero} poked the {thing} out of the hinge, and the gate swung wide.
  - length: medium
    scene: { place: 3, pose: wave, mood: surprised, companion: happy, prop: backpack }
    simple: |
      The real expert was on the other side.
      {hero} asked how she fixed things.
      “By asking around,” she said.
      + She had been knocking for weeks.
    rich: |
      On the other side sat a small old lady with a suitcase, eating a sandwich.
      “I’m the Professor,” she said, “and I’ve been knocking for three weeks.”
      {hero} gave her the sash and asked how she would have fixed it.
      “Oh, I never know, so I ask whoever lives closest,” she said.
      [team] {partners} asked if that was really all there was to it.
      [else]
      + “I have won eleven medals that way,” she added.
      + “It’s amazing how few people try it.”
  - length: long
    scene: { place: 1, pose: sit, mood: calm, companion: happy, prop: bell }
    simple: |
      {companion} asked the town what else was wrong.
      {hero} helped the mayor listen.
      [team] {partners} kept the list.
      [else]
      + Half of it was fixed by dinner.
    rich: |
      That evening, {companion} held a meeting and tried out a question for the first time.
      “Is there anything else that I should know?” {companion.they} asked, and then waited.
      {hero} sat close by and coughed whenever the mayor was about to interrupt.
      [team] {partners} wrote down the answers, which ran to six pages.
      [else] The answers ran to six pages, and most came with a fix attached.
      + It turned out that the town had been full of experts all along.
      + Somebody even brought the water.
  - length: long
    scene: { place: 2, pose: wave, mood: happy, companion: happy, prop: trophy }
    simple: |
      At last, {companion} asked for {hero}’s real name.
      It felt good to say it.
      [team] {partners} got a turn too.
      [else]
      + The mayor let {them} get all the way to the end.
    rich: |
      At the very end, {companion} came up with one more question.
      “If you’re not the Professor, then who have I been talking at all day?”
      “I’m {hero},” said {hero}, and it felt like taking off tight shoes.
      [team] {partners} got a turn too, without being cut off once.
      [else]
      The town put up a small sign by the gate, with the name spelled right.
      + Under that it said DID NOT KNOW, in gold.
      + It is thought to be the highest honor in {land}.
return:
  simple: |
    [food] Gate fixed, {hero} rode back with {favorite}.
    [color] Gate fixed, {hero} rode {a favorite} carpet back.
    [favorite] Gate fixed, {hero} rode back to {favorite}.
    [else] The gate swung wide, and the carpet rolled back.
  rich: |
    [color] As thanks, the town had the carpet dyed {favorite} for {hero}.
    [favorite] {hero} boarded the carpet, happy to be an expert on nothing but {favorite}.
    [else] {hero} had no idea how to steer a carpet, so {they} asked it.
    + The carpet seemed pleased with how things had gone.
    It rolled all the way back, gave a small bow, and left.
bedtime:
  scene: { room: bedroom, pose: sleep, mood: sleepy, prop: blanket }
  simple: |
    [the-dark] {hero} {was} no expert on the dark.
    [else] {hero} had no idea how to fall asleep.
    + It was nice not to be the expert.
    So {they} asked the pillow, and it knew.
  rich: |
    [the-dark] {hero} did not know what every sound in the dark was, and admitted it.
    [else] {hero} had no idea how falling asleep was done, and admitted it.
    + It was restful, not having to be the expert on anything.
    The pillow had been trying to get a word in for some time.
    {they} let it finish, and it turned out to know exactly what to do.

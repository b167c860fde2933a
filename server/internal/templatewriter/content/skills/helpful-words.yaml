pages:
  recall:
    scene: { pose: think, mood: worried }
    simple: |
      {hero} needed some better words to think.
      “It’s all great!” {they} tried.
      But that was not true.
      + So it did not stick.
    rich: |
      A swim teacher had once told {hero} to be careful what {they} said in {their} own head.
      “You’re the one who has to listen to it,” the teacher had said.
      So {hero} grabbed the first bright words {they} could find.
      “Everything is great,” {they} thought, and did not believe it for a second.
      + It slid off like a sticker on a wet wall.
      + Whatever {they} said would have to be true as well.
  steps:
    scene: { pose: think, mood: determined }
    simple: |
      {hero} thought, “{thought}.”
      Then {they} found kind, true words.
      + The new words felt good to hold.
      “I matter,” {they} said, three times.
    rich: |
      {hero} caught the thought that kept going by: “{thought}.”
      It was like a stone in a shoe, and it hurt with each pass.
      {they} shook it out and looked for words that were both kind and true.
      + They did not have to be shiny, so long as they would hold {their} weight.
      [young] “This is hard, and I can try,” {they} said to {themself}, three times.
      [else] “This is hard, and I can start,” {they} told {themself}, three times.
      + The first time it was only words, and the second time it was a maybe.
      By the third time, it sounded like {their} own voice.
  again:
    scene: { room: classroom, pose: sit, mood: determined, prop: paintbrush }
    simple: |
      Days later, {hero}’s paint ran.
      “It’s a mess,” {they} started to say.
      “I can work with it,” {they} said instead.
      + The drip became a tree.
    rich: |
      In art class the next week, a long drip ran down {hero}’s painting.
      “I wreck everything,” said a thought, right on time.
      + {they} recognized the feel of it immediately.
      {they} tipped it out and tried, “It’s one drip, and I’m not done.”
      + That was true, and it was still true twice more.
      Then {they} dipped the brush and gave the drip some branches.
report:
  summaries:
    - "{hero} practiced helpful words: catching a thought that is not helping and repeating one that is both kind and true."
    - "The skill was helpful words, in which a discouraging thought is swapped for a believable one, such as “This is hard, and I can try,” said three times."
  questions:
    - "What words would be kind and also true on a hard day?"
    - "Which unhelpful thought would you most like to catch next time?"
  tips:
    - "Let {hero} choose one short, believable sentence and put it on a card in a pocket or lunch bag."
    - "Swap your own words out loud: “I’m hopeless at this. No, this is new, and I can go slowly.”"

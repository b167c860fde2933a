young:
  titles: ["{hero} and the Too-Big Hug", "One Whole Arm Away", "{hero} Asks First"]
  slots: { adult: Mr. Salazar, feeling: hurt, trouble: the big hugs, thought: Remy does not like me, step: ask before hugging }
  recap:
    premise: "{hero} loved to give big hugs, but Remy kept backing away."
    outcome: "{hero} asked, “Hug or high five?” and Remy picked high five."
    role: "{their} teacher"
  problem:
    scene: { room: classroom, pose: cheer, mood: happy }
    simple: |
      {hero} liked Remy, and loved big hugs.
      “Rug time!” called their teacher, {adult}.
      {hero} sat almost on top of Remy.
      + Remy slid away.
    rich: |
      When {hero} liked someone, the liking went straight into {their} arms.
      And {they} liked Remy more than anyone in the whole class.
      “Find a spot on the rug,” said their teacher, {adult}.
      {hero} found a spot that was partly the rug and partly Remy.
      + From there, {they} could tell that Remy had eaten something with syrup.
      Remy scooted over a bit, so {hero} scooted too.
  setback:
    scene: { room: classroom, pose: sit, mood: surprised }
    simple: |
      Remy looked upset, so {hero} gave him a hug.
      “Get off!” said Remy.
      He moved far, far away.
      + But hugs were meant to be nice!
    rich: |
      They scooted all the way from the red square to the bookshelf.
      Remy had gone stiff, and his shoulders were up by his ears.
      He looked as if he needed a hug, so {hero} gave him a huge one.
      + It was the one with the squeeze and the little shake at the end.
      “Get off, you’re always on me!” cried Remy.
      He got up and went to sit on the far side of the rug.
  low_point:
    scene: { room: classroom, pose: sit, mood: sad }
    simple: |
      {hero}’s arms felt all buzzy and sad.
      “{thought},” {they} thought.
      + Where could the hug go now?
    rich: |
      {hero}’s arms were still buzzing, and now they had nowhere to go.
      {their} eyes stung, and the side where Remy had been felt cold.
      “{thought},” {they} thought.
      + It had been {their} very best hug, and Remy had given it back.
      Far away, Remy’s shoulders were slowly coming down.
      + He looked like someone who had taken off a tight shoe.
  attempt:
    scene: { room: classroom, pose: wave, mood: determined }
    simple: |
      {hero} stopped one arm away from Remy.
      “Hug, wave or high five?”
      “High five,” said Remy.
      + “I like you, but not squeezes.”
    rich: |
      {hero} thought about swings, and how some people like a big push and some do not.
      Maybe hugs were like that, and the only way to know was to ask.
      After the story, {they} went up to Remy and stopped one whole arm away.
      “Do you want a hug, a wave or a pinkie tap?”
      Remy thought about it and said, “Pinkie.”
      + “I do like you,” he added, “I just like you from here.”
  resolution:
    scene: { room: classroom, pose: sit, mood: happy, prop: teddy }
    simple: |
      {hero} gave the big hug to the class bear.
      At times {they} forgot, and had to scoot back.
      + Remy would just say, “Space, please.”
      The next day, Remy saved {hero} a spot.
    rich: |
      It was a very small tap, and {hero} had a lot of hug left over.
      {they} gave the rest to the class bear, who could take it.
      Sometimes {they} forgot, and Remy said, “Too close,” and {they} scooted back.
      + It turned out that Josie loved big hugs, and said yes nearly every time.
      On Friday, Remy patted the square next to his.
      {hero} sat right in the middle of it, and a pinkie came sliding over.
older:
  titles: ["{hero} and the Backward Step", "About an Arm", "{hero} Gives It Room"]
  slots: { adult: Ms. Novak, feeling: embarrassment, trouble: getting too close, thought: I creep everyone out, step: ask what is okay }
  recap:
    premise: "Lena had told {hero}, in front of people, “You always stand too close.”"
    outcome: "{hero} asked Lena how close was okay, and Lena showed {them} and smiled."
    role: "{their} teacher"
  problem:
    scene: { room: classroom, pose: stand, mood: happy }
    simple: |
      {hero} leaned on friends and grabbed their stuff.
      In {adult}’s class, {they} hung over Lena’s desk.
      Lena leaned away.
      + {hero} did not think much of it.
    rich: |
      {hero} came from a home where people sat on each other and shared forks.
      At school, {they} leaned on shoulders, tried on hats and read over arms.
      It had never been a problem, as far as {they} knew.
      In {adult}’s class, {they} hung over Lena’s chair to tell her about a dream.
      Lena tilted away, so {hero} leaned in to make up the distance.
      + By the good part, they were both at quite an angle.
  setback:
    scene: { room: classroom, pose: stand, mood: surprised }
    simple: |
      {hero} tugged Lena’s hood to make her laugh.
      “Back off!” said Lena.
      “You do kind of do that,” said a boy.
      + No one spoke up to say no.
    rich: |
      Lena seemed tense, so {hero} flipped her hood over her head to cheer her up.
      “Can you please just back off?” said Lena.
      “Relax, I do it to everyone,” {hero} said, and looked around for support.
      “Yeah, you do,” said Malik, and not in a supporting way.
      + Two other people became very interested in their pencils.
      {hero} went back to {their} seat, which seemed a long way off.
  low_point:
    scene: { room: classroom, pose: sit, mood: sad }
    simple: |
      {hero} felt huge and clumsy.
      “{thought},” {they} thought.
      + How long had they all felt this way?
    rich: |
      {hero} felt enormous, as if {they} had six elbows.
      {they} thought of all the times that people had stepped back in the middle of a talk.
      + {they} had once moved Malik the whole length of a hallway that way.
      “{thought},” {they} thought.
      It had only ever meant “I like you,” and it had been arriving as something else.
      + {they} made plans to never go near anyone again.
  attempt:
    scene: { room: classroom, pose: stand, mood: determined }
    simple: |
      {hero} stopped a desk away from Lena.
      “I’m sorry, and how close is okay?”
      “About here, and hands off my hood.”
      + That was all Lena wanted.
    rich: |
      {hero} could guess for the rest of {their} life, or {they} could ask.
      At the bell, {they} stopped a full desk away from Lena.
      “Sorry about the hood, and is this about right?”
      “That’s good, and don’t come up behind me,” she said.
      + Lena did not give a reason, and {hero} did not ask for one.
      “It’s not you I mind,” she added, “so how did the dream end?”
  resolution:
    scene: { room: playground, pose: wave, mood: happy }
    simple: |
      Each friend had a different answer for {hero}.
      {they} slipped at times, and just moved back.
      + It got to be a habit.
      At lunch, Lena stayed for a whole story.
    rich: |
      {hero} asked around, and no two answers were the same.
      Malik was fine with a shoulder, but his hat was not to be touched.
      {hero} still slipped, and learned to say “oops” and move, without a big scene.
      + When someone leaned back, {they} let the gap stay.
      A week later, {they} told Lena a long story by the fence.
      When it was over, they were both still in the spot where it had begun.
report:
  summaries:
    - "We read a story in which {hero} showed friendship by getting closer than a friend liked. {hero} asked what felt comfortable, and the friendship went on."
    - "In today’s story, {hero} learned that people need different amounts of room, and that “too close” does not mean “I don’t like you.”"
  questions:
    - "How did the friend’s body show “too close” before any words did?"
    - "How close is comfortable for you? Is it different with different people?"
    - "What are some ways to show you like someone without touching?"
    - "What can you say when someone is too close to you?"
  tips:
    - "Ask before hugs at home and take no cheerfully, so that {hero} gets practice on both sides of the question."
    - "Agree on a private signal for “a little more room,” and use it instead of correcting {hero} in front of others."

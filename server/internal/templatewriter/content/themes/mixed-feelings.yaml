young:
  titles: ["{hero} and the Swirl", "{hero}’s Two Faces", "{hero} and the Last Day"]
  slots: { adult: Miss Halima, feeling: muddle, trouble: the last day, thought: I am doing my feelings wrong, step: pick two faces }
  recap:
    premise: "School was ending, and {hero} felt glad and sad at once."
    outcome: "“I’m glad and sad,” said {hero}, and {adult} said, “Me too.”"
    role: "{their} teacher"
    slots: { step: say both feelings }
  problem:
    scene: { room: classroom, pose: stand, mood: surprised, prop: balloon }
    simple: |
      It was the last day of school.
      “Pick a face for today,” said {hero}’s teacher, {adult}.
      One face was glad, and one was sad.
      + {hero} looked and looked.
    rich: |
      It was the last day of school, and summer was almost here.
      {hero} could not wait for sprinklers and ice pops.
      But the name had been peeled off {their} cubby, and the class fish was in a bucket.
      + Next year there would be a new room, with some other teacher in it.
      “Pick a face for how you feel,” said {their} teacher, {adult}.
      + She held out the basket of paper faces, as she did every morning.
      This had never been a hard job before.
  setback:
    scene: { room: classroom, pose: hold, mood: frustrated, prop: basket }
    simple: |
      {hero} picked glad, but then cried.
      {they} picked sad, but then grinned.
      “You can’t be both,” said a boy named Otis.
      + So {hero} put them both back.
    rich: |
      {hero} took the happy face, and right away {their} eyes filled up.
      So {they} traded it for the sad face, but then {they} thought of ice pops.
      Out came a giggle, with a sniffle stuck to it.
      + {they} traded back, and then back again, until the faces were bent.
      “You have to pick one,” said Otis, who was next in line.
      + Otis had known since breakfast that he was happy.
      {hero} dropped both faces on the floor.
  low_point:
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      {hero}’s tummy was fizzy, but {their} throat hurt.
      “{thought},” {they} thought.
      + It felt like a tug-of-war.
    rich: |
      {hero}’s tummy was all fizzy, but {their} throat was all tight.
      It felt like a tug-of-war, and {they} {were} the rope.
      + One side pulled toward the door, and the other toward the story rug.
      “{thought},” {they} thought.
      + Everybody else seemed to have them one at a time.
      The two paper faces stared up from the floor.
  attempt:
    scene: { room: classroom, pose: hold, mood: determined, prop: ice_cream }
    simple: |
      {hero} thought of swirl ice cream.
      One cone could hold two kinds!
      {they} put up the glad face and the sad face.
      + “I’m a swirl,” {they} said.
    rich: |
      Then {hero} thought of the ice cream truck.
      When you could not pick a flavor, the man did not send you away.
      He gave you a swirl, and you could taste both kinds.
      + The chocolate did not make the vanilla any less true.
      {hero} folded each face in half and clipped the two halves side by side.
      + One end of the mouth went up, and the other end went down.
      “I’m a swirl today,” {they} said.
  resolution:
    scene: { room: playground, pose: wave, mood: happy, prop: backpack }
    simple: |
      “Me too,” said {adult}, and she took two faces.
      At the bell, {hero} hugged her and cried a bit.
      + {their} sleeve got wet.
      Then {hero} cheered for summer.
    rich: |
      {adult} looked at {hero}’s new face for a while.
      Then she took down her own happy one and made a swirl too.
      + “I get one every June,” she said, and she blew her nose.
      When the bell rang, {hero} cried a little and said goodbye to the fish.
      Then {they} cheered for summer, before {their} cheeks were even dry.
      + Both things felt just right.
      Behind {them}, Otis was asking if it was too late to change his.
older:
  titles: ["{hero} Makes the List", "{hero} and the Word And", "{hero}’s Good Bad News"]
  slots: { adult: Mr. Sandoval, feeling: confusion, trouble: the choir list, thought: A real friend wouldn’t feel glad, step: say both true things }
  recap:
    premise: "{hero} had made the choir, and {their} best friend, Yara, had not."
    outcome: "{hero} told Yara, “I’m glad for me and sad for you,” and Yara nodded."
    role: "{their} teacher"
  problem:
    scene: { room: classroom, pose: stand, mood: surprised, prop: letter }
    simple: |
      {adult}, the music teacher, put up the choir list.
      {hero} had made it!
      {their} best friend, Yara, had not.
      + It had been Yara’s idea to try out.
    rich: |
      {adult}, the music teacher, taped up the list for the touring choir.
      {hero}’s name was third from the top, and joy went through {them} like a rocket.
      Then {they} read to the bottom, twice.
      + {they} even lifted the page, in case there was more on the back.
      {their} best friend, Yara, was not on it.
      + Trying out had been Yara’s idea, and she had already planned who got the window seat.
      And Yara was reading it too, right over {hero}’s shoulder.
  setback:
    scene: { room: classroom, pose: stand, mood: worried, prop: letter }
    simple: |
      “I don’t even care about it,” said {hero}.
      “So you got my dream and don’t want it?”
      Yara went off to pack her bag.
      + That was not what {hero} had meant.
    rich: |
      {hero} stuffed the joy out of sight as fast as {they} could.
      “It’s just a dumb choir, and I might not even go,” {they} said.
      It was meant to be kind.
      + Unfortunately, one corner of {their} mouth was still celebrating.
      “So you got the thing I wanted, and you don’t even care?” said Yara.
      + There was no good answer, since {hero} cared enormously.
      Yara crossed the room and began to pack her bag, very neatly.
  low_point:
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      {hero}’s chest was light, but {their} gut was lead.
      “{thought},” {they} thought.
      + One of the feelings had to be fake.
    rich: |
      {hero}’s chest was full of helium, and {their} stomach was full of lead.
      Between the two, {they} felt a bit seasick.
      + Whenever {they} pictured the tour bus, {they} pictured the seat beside {them}.
      “{thought},” {they} thought.
      + Then again, a real singer would not be standing here feeling like a funeral.
      One of the feelings had to be fake, and {they} could not tell which.
  attempt:
    scene: { room: classroom, pose: stand, mood: determined }
    simple: |
      Two notes can ring at once, {hero} thought.
      “I’m so glad I got in,” {they} told Yara.
      “And I hate that you did not.”
      + “Both are true.”
    rich: |
      Over at the piano, {adult} was trying out a chord.
      {hero} noticed that neither note had to stop for the other to be heard.
      {they} caught up with Yara at the door.
      + {they} had a sentence ready with “but” in the middle, and swapped it for “and.”
      “I lied, I’m really happy I got in, and I hate that you didn’t.”
      + Yara stopped with one arm in her coat.
      “It’s not half and half, it’s all of both,” {hero} said.
  resolution:
    scene: { room: classroom, pose: hold, mood: calm, prop: letter }
    simple: |
      “I’m proud of you and mad,” said Yara.
      She ate lunch away from {hero} for two days.
      + They were long days.
      Then Yara left {hero} a cookie, minus one bite.
    rich: |
      “Well, I’m proud of you, and I can’t look at you,” said Yara.
      {hero} said that seemed fair.
      Yara ate lunch at another table for two days, and they were long ones.
      + On the third, she sat down and said that {hero}’s high notes needed work.
      On the morning of the tour, there was a huge cookie in {hero}’s locker.
      + The note said, “Have the best time, and also I hope it rains.”
      It had one large bite taken out of it.
report:
  summaries:
    - "We read a story in which {hero} felt happy and sad at once about {trouble}. Trying to pick just one did not work, so {hero} found a way to show both."
    - "In today’s story, {trouble} gave {hero} two opposite feelings. When {hero} said so, it turned out that someone else had two as well."
  questions:
    - "What two feelings did the hero have in the story? Why each one?"
    - "When have you felt two things at the same time?"
    - "Is there something coming up that you are both excited and unsure about?"
    - "What name would you give to happy and sad mixed together?"
  tips:
    - "Use “and” where you might say “but”: “You’re excited to go, and you’ll miss home.” It leaves room for both."
    - "When {hero} names a feeling about a big event, ask “Is there another one in there too?” and share a mixed pair of your own."
